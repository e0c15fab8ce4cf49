import type { Notifications } from './types';

const supported = 'Notification' in window;
const listeners = new Set<(itemId: number | null) => void>();

export const notifications: Notifications = {
  isAllowed: async () => supported && Notification.permission === 'granted',
  ask: async () => supported && (await Notification.requestPermission()) === 'granted',
  async show({ itemId, title, body }) {
    const notification = new Notification(title, { body });
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners.forEach(listener => listener(itemId));
    };
  },
  onTap(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
