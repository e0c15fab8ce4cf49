import { createStandInStore } from '../../src/api/device/standInStore';

// Offline until a test calls `play`, so that the check at launch leaves a granted Pro alone.
module.exports = createStandInStore({ platform: 'ios', account: { script: 'offline' } });
