// The library's own JavaScript runs here, its validation included. Only its native half is faked.
jest.unmock('react-native-notify-kit');

const EVENT = 'app.notifee.notification-event';
const [DISMISSED, PRESS] = [0, 1];
const ALERT = { itemId: 7, title: 'Low stock: <b>Tea</b> & cake', body: '2 <g> left' };

const flush = () => new Promise(resolve => setTimeout(resolve));

/** Starts the app's JavaScript anew on a phone. `tapped` is a notification that launched it. */
function start(os, tapped = null) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Platform,
    TurboModuleRegistry,
  } = require('react-native');
  Platform.OS = os;
  const phone = { status: -1, shown: [], channels: [], tapped };
  const settings = async () => ({ authorizationStatus: phone.status, android: {}, ios: {} });
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission: settings,
    createChannel: async channel => phone.channels.push(channel),
    displayNotification: async notification => phone.shown.push(notification),
    async getInitialNotification() {
      const notification = phone.tapped;
      phone.tapped = null;
      return notification && { notification };
    },
  });
  const headless = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  const { listenInBackground, notifications } = require('./notifications');
  listenInBackground();

  /** Both systems also keep the last tap as the initial notification, until that is asked for. */
  const send = async (type, notification, { background = false } = {}) => {
    const event = { type, detail: { notification } };
    phone.tapped = type === PRESS ? notification : phone.tapped;
    if (background && os === 'android') {
      await headless.mock.calls.find(([name]) => name === EVENT)[1]()(event);
    } else {
      DeviceEventEmitter.emit(background ? `${EVENT}-background` : EVENT, event);
    }
    await flush();
  };
  return { phone, notifications, send };
}

test('on Android an alert has its channel and icon, and a name stays text', async () => {
  const { phone, notifications } = start('android');
  await notifications.show(ALERT);
  expect(phone.channels).toMatchObject([{ id: 'low-stock' }]);
  expect(phone.shown).toMatchObject([
    {
      title: 'Low stock: &lt;b&gt;Tea&lt;/b&gt; &amp; cake',
      body: '2 &lt;g&gt; left',
      android: { channelId: 'low-stock', smallIcon: 'ic_notification' },
    },
  ]);
});

test('on iOS an alert is plain text, and shows while the app is open', async () => {
  const { phone, notifications } = start('ios');
  await notifications.show(ALERT);
  expect(phone.shown).toMatchObject([
    { title: ALERT.title, ios: { foregroundPresentationOptions: { banner: true } } },
  ]);
});

describe.each(['android', 'ios'])('on %s', os => {
  test.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])('status %i means allowed: %s', async (status, allowed) => {
    const { phone, notifications } = start(os);
    phone.status = status;
    expect([await notifications.isAllowed(), await notifications.ask()]).toEqual([
      allowed,
      allowed,
    ]);
  });

  test('taps are reported from the foreground and the background, and a swipe is not', async () => {
    const { phone, notifications, send } = start(os);
    const taps = [];
    notifications.onTap(id => taps.push(id));
    for (const itemId of [7, null, 8]) {
      await notifications.show({ ...ALERT, itemId });
    }
    await send(PRESS, phone.shown[0]);
    await send(PRESS, phone.shown[1], { background: true });
    await send(DISMISSED, phone.shown[2]);
    expect(taps).toEqual([7, null]);
  });

  test.each(['before', 'after'])(
    'the tap that launches the app counts once, when its event comes %s the screens',
    async when => {
      const earlier = start(os);
      await earlier.notifications.show(ALERT);
      const [notification] = earlier.phone.shown;

      const { notifications, send } = start(os, notification);
      const taps = [];
      const event = () => send(PRESS, notification, { background: true });
      await (when === 'before' && event());
      notifications.onTap(id => taps.push(id));
      await (when === 'after' ? event() : flush());
      expect(taps).toEqual([7]);
    },
  );

  test('an old tap does not come back when the screens are made again', async () => {
    const { phone, notifications, send } = start(os);
    const taps = [];
    const stop = notifications.onTap(id => taps.push(id));
    await notifications.show(ALERT);
    await send(PRESS, phone.shown[0]);
    stop();
    notifications.onTap(id => taps.push(id));
    await flush();
    expect(taps).toEqual([7]);
  });
});
