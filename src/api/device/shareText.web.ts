import type { ShareText } from './types';

export const shareText: ShareText = async message => {
  try {
    await navigator.share(message);
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'dismissed';
    }
    // Many desktop browsers have no share sheet, and others refuse to open it.
    await navigator.clipboard.writeText(message.text);
    return 'copied';
  }
};
