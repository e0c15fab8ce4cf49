import { createStandInStore } from '../../src/api/device/standInStore';

// Offline until a test calls `play`, so that the check at launch leaves a granted Pro alone.
const store = createStandInStore({ platform: 'ios', account: { script: 'offline' } });

module.exports = { ...store, initConnection: jest.fn(store.initConnection) };
