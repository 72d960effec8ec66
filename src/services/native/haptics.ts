import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../types';

export function createHaptics(): Haptics {
  return {
    playTick: () => trigger('impactLight'),
    playSuccess: () => trigger('notificationSuccess'),
    playWarning: () => trigger('notificationWarning'),
  };
}
