import * as idb from 'idb-keyval';
import { createSystemClock } from '../src/services/systemClock';
import type {
  DeliveryStatus,
  KeyValueStorage,
  NotificationScheduler,
  Services,
} from '../src/services/types';
import { createBrowserFileAccess } from './browserFileAccess';

function ignoreCall(): void {}

/** IndexedDB, because a long history exceeds the quota of localStorage. */
function createBrowserStorage(): KeyValueStorage {
  const store = idb.createStore('dropwise', 'items');
  return {
    getAllKeys: () => idb.keys<string>(store),
    getItem: async (key) => (await idb.get<string>(key, store)) ?? null,
    setItem: (key, value) => idb.set(key, value, store),
    removeItem: (key) => idb.del(key, store),
  };
}

/** Delivers nothing. `mode` is `denied`, `inexact` or `failing`; anything else allows all. */
function createBrowserNotifications(mode: string | null): NotificationScheduler {
  const status: DeliveryStatus = mode === 'denied' || mode === 'inexact' ? mode : 'exact';
  const resolveCall = async (): Promise<void> => {};
  return {
    requestPermission: resolveCall,
    getDeliveryStatus: async () => status,
    async scheduleTimerNotification() {
      if (mode === 'failing') {
        throw new Error('Scheduling failed, as notifications=failing requests.');
      }
      return 'timer';
    },
    cancelTimerNotification: resolveCall,
    scheduleReminder: resolveCall,
    cancelReminder: resolveCall,
    openAlarmSettings: resolveCall,
    openNotificationSettings: resolveCall,
  };
}

export function createBrowserServices(query: URLSearchParams): Services {
  return {
    storage: createBrowserStorage(),
    clock: createSystemClock(),
    notifications: createBrowserNotifications(query.get('notifications')),
    haptics: { playTick: ignoreCall, playSuccess: ignoreCall, playWarning: ignoreCall },
    keepAwake: { setKeepAwake: ignoreCall },
    splashScreen: { hideSplashScreen: ignoreCall },
    fileAccess: createBrowserFileAccess(),
    shareSheet: { shareText: async (text) => alert(text) },
  };
}
