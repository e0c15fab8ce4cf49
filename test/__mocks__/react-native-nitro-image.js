import { Buffer } from 'node:buffer';

/** Draws nothing. What it encodes is its size in words, padded to a real picture's weight. */
export const decoder = {
  bytesPerPixel: 0,
  /** Whether it fails on the next picture, as both phones do on pixels that they cannot unpack. */
  refuses: false,
  /** How many full-size pictures are held in memory. */
  held: 0,
  reset() {
    Object.assign(decoder, { bytesPerPixel: 0, refuses: false, held: 0 });
  },
};

const image = (width, height) => ({
  width,
  height,
  resizeAsync: async (across, down) => image(Math.trunc(across), Math.trunc(down)),
  rotateAsync: async degrees => (degrees % 180 ? image(height, width) : image(width, height)),
  async toEncodedImageDataAsync(imageFormat) {
    const words = `${width}x${height}`.padEnd(width * height * decoder.bytesPerPixel);
    return { buffer: new Uint8Array(Buffer.from(words)).buffer, width, height, imageFormat };
  },
  dispose() {
    decoder.held -= 1;
  },
});

export const Images = {
  /** As on Android, it ignores a photo's orientation. */
  loadFromEncodedImageDataAsync: jest.fn(async ({ width, height }) => {
    if (decoder.refuses) {
      throw new Error('Failed to decode the image');
    }
    decoder.held += 1;
    return image(width, height);
  }),
};
