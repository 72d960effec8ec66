import { screen } from '@testing-library/react-native';
import { renderApp } from '../test/renderApp';

it('hides the splash screen once the saved data has loaded', async () => {
  const { splashScreen } = await renderApp();

  expect(splashScreen.hideSplashScreen).toHaveBeenCalled();
});
