import { Platform } from 'react-native';
import { fitWithin, type Images } from './imageTypes';

const QUALITY = 90;

export const images: Images = {
  async shrink({ bytes, format, turns, width, height }, longest) {
    // Loaded late, because importing it creates a native object.
    const { Images: factory } = await import('react-native-nitro-image');
    const imageFormat = format === 'png' ? 'png' : 'jpg';
    const buffer = new Uint8Array(bytes).buffer;
    const whole = await factory.loadFromEncodedImageDataAsync({
      buffer,
      width,
      height,
      imageFormat,
    });
    try {
      const size = fitWithin(whole, longest);
      const small = await whole.resizeAsync(size.width, size.height);
      // iOS turns a photo as its file asks. Android's decoder ignores that.
      const upright =
        Platform.OS === 'android' && turns > 0 ? await small.rotateAsync(turns * 90) : small;
      const encoded = await upright.toEncodedImageDataAsync(imageFormat, QUALITY);
      return {
        bytes: new Uint8Array(encoded.buffer),
        format,
        width: Math.round(encoded.width),
        height: Math.round(encoded.height),
      };
    } finally {
      // Only now: on Android, a resize to the same size shares its bitmap.
      whole.dispose();
    }
  },
};
