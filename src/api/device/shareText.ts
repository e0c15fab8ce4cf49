import { Share } from 'react-native';
import type { ShareText } from './types';

export const shareText: ShareText = async ({ title, text }) => {
  // A mail's subject comes from `title` on Android, and from `subject` on iOS.
  const { action } = await Share.share({ title, message: text }, { subject: title });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
};
