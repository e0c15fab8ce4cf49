/** Keeps only what is safe in a path and in a `file://` address. */
export function fileNameOf(text: string): string {
  return text.replace(/[^\p{L}\p{M}\p{N}_]+/gu, '-').replace(/^-|-$/g, '');
}
