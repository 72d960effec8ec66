import BootSplash from 'react-native-bootsplash';

import { createSplashScreen } from './splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades the splash screen out only when asked', () => {
  const splashScreen = createSplashScreen();
  expect(BootSplash.hide).not.toHaveBeenCalled();

  splashScreen.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
