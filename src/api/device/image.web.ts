import { fitWithin, type Images } from './imageTypes';

export const images: Images = {
  async shrink({ bytes, format }, longest) {
    // A browser turns a photo upright by itself.
    const whole = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    try {
      const size = fitWithin(whole, longest);
      const canvas = new OffscreenCanvas(size.width, size.height);
      const context = canvas.getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(whole, 0, 0, size.width, size.height);
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.9 });
      return { ...size, format, bytes: new Uint8Array(await blob.arrayBuffer()) };
    } finally {
      whole.close();
    }
  },
};
