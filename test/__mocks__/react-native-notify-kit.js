export const AndroidImportance = { HIGH: 4 };
export const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 };
export const EventType = { DISMISSED: 0, PRESS: 1, DELIVERED: 3 };

export default {
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
  createChannel: jest.fn(async ({ id }) => id),
  displayNotification: jest.fn(async ({ id }) => id),
  getInitialNotification: jest.fn(async () => null),
  onForegroundEvent: jest.fn(() => () => {}),
  onBackgroundEvent: jest.fn(),
};
