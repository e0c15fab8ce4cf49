import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { Notifications } from './types';

const allowed = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const listeners = new Set<(itemId: number) => void>();

function reportTap(notification: Notification | undefined): void {
  const itemId = Number(notification?.data?.itemId);
  if (itemId) {
    listeners.forEach(listener => listener(itemId));
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}

/** Call once, before the app renders: taps arrive here while the app is in the background. */
export function listenInBackground(): void {
  notifee.onBackgroundEvent(handleEvent);
}

export const notifications: Notifications = {
  isAllowed: async () => allowed(await notifee.getNotificationSettings()),
  ask: async () => allowed(await notifee.requestPermission()),
  async show({ itemId, title, body }) {
    const channelId = await notifee.createChannel({
      id: 'low-stock',
      name: 'Low stock',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id: `low-stock-${itemId}`,
      title,
      body,
      data: { itemId: String(itemId) },
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    });
  },
  onTap(listener) {
    listeners.add(listener);
    const stop = notifee.onForegroundEvent(handleEvent);
    notifee.getInitialNotification().then(
      initial => reportTap(initial?.notification),
      () => {},
    );
    return () => {
      listeners.delete(listener);
      stop();
    };
  },
};
