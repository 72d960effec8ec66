import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '../types';

export function createKeepAwake(): KeepAwake {
  return {
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  };
}
