import type { Locale } from '../value/format';

/** The device's services as use cases see them. Phones, the browser and scripts each supply one. */
export interface Device {
  locale: Locale;
  notifications: Notifications;
}

export interface ItemAlert {
  itemId: number;
  title: string;
  body: string;
}

export interface Notifications {
  isAllowed: () => Promise<boolean>;
  /** Shows the system's question, if it still may be asked. Resolves with whether it is allowed. */
  ask: () => Promise<boolean>;
  show: (alert: ItemAlert) => Promise<void>;
  /** Reports taps, the one that launched the app included. Returns how to stop. */
  onTap: (listener: (itemId: number) => void) => () => void;
}
