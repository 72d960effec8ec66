import { createSystemClock } from '../systemClock';
import type { Services } from '../types';
import { createFileAccess } from './fileAccess';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createKeyValueStorage } from './keyValueStorage';
import { createNotificationScheduler } from './notificationScheduler';
import { createShareSheet } from './shareSheet';
import { createSplashScreen } from './splashScreen';

/** Returns the iOS and Android adapters. Creating them has no side effect. */
export function createNativeServices(): Services {
  return {
    storage: createKeyValueStorage(),
    clock: createSystemClock(),
    notifications: createNotificationScheduler(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    splashScreen: createSplashScreen(),
    fileAccess: createFileAccess(),
    shareSheet: createShareSheet(),
  };
}
