import { barcodeKey, productCodeIn } from '../value/barcode';

/** Longer than the blur of a shaking hand or a refocus, shorter than swapping two products. */
const GONE_MS = 800;
/** A decoder can misread one frame, but seldom two alike. */
const FRAMES_TO_COUNT = 2;

/** Takes the codes in one camera frame and its time. Returns those that count as a new scan. */
export type Sightings = (codes: readonly string[], now: number) => string[];

/** A code counts once, and again only after frames have shown it out of view for a while. */
export function watchSightings(): Sightings {
  const inView = new Map<string, { frames: number; missingSince: number | null }>();
  return (codes, now) => {
    const frame = new Map(
      codes.map(code => [barcodeKey(productCodeIn(code) ?? code), code.trim()]),
    );
    inView.forEach((seen, key) => {
      seen.missingSince = frame.has(key) ? null : (seen.missingSince ?? now);
      if (now - (seen.missingSince ?? now) >= GONE_MS) {
        inView.delete(key);
      }
    });
    const counted: string[] = [];
    frame.forEach((code, key) => {
      if (key !== null) {
        const frames = (inView.get(key)?.frames ?? 0) + 1;
        inView.set(key, { frames, missingSince: null });
        if (frames === FRAMES_TO_COUNT) {
          counted.push(code);
        }
      }
    });
    return counted;
  };
}
