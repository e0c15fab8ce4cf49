export interface Size {
  width: number;
  height: number;
}

export type ImageFormat = 'png' | 'jpeg';

export interface EncodedImage extends Size {
  bytes: Uint8Array;
  format: ImageFormat;
}

export interface Images {
  /**
   * Redraws a picture upright, in its own format, with no side longer than `longest`. `turns` is
   * the quarter turns clockwise that its file asks for. Rejects if it cannot be decoded.
   */
  shrink: (image: EncodedImage & { turns: number }, longest: number) => Promise<EncodedImage>;
}

export function fitWithin({ width, height }: Size, longest: number): Size {
  const scale = Math.min(1, longest / Math.max(width, height));
  const side = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: side(width), height: side(height) };
}
