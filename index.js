import { AppRegistry } from 'react-native';
import notifee from 'react-native-notify-kit';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

// Android also runs this file headless for notification events, so it must not write to storage.
const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

// The library requires a handler. It is empty because the saved timer selects the opening screen.
notifee.onBackgroundEvent(async () => {});

AppRegistry.registerComponent(appName, () => Root);
