import { createFakeClock } from './fakeClock';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeStorage } from './fakeStorage';

export function createFakeServices(overrides = {}) {
  return {
    storage: createFakeStorage(),
    clock: createFakeClock(),
    notifications: createFakeNotifications(),
    haptics: { playTick: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    keepAwake: { setKeepAwake: jest.fn() },
    splashScreen: { hideSplashScreen: jest.fn() },
    fileAccess: { pickFile: jest.fn(async () => null), saveFile: jest.fn(async () => 'saved') },
    shareSheet: { shareText: jest.fn(async () => {}) },
    ...overrides,
  };
}
