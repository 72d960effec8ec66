import BootSplash from 'react-native-bootsplash';

import type { SplashScreen } from '../types';

export function createSplashScreen(): SplashScreen {
  return {
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  };
}
