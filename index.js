// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createI18n } from './src/i18n/createI18n';
import { createNativeDependencies } from './src/platform/native/nativeDependencies';
import { createNotificationPresses } from './src/platform/native/notificationPresses';

const notificationPresses = createNotificationPresses();
const dependencies = createNativeDependencies(
  notificationPresses,
  createI18n().getFixedT(null, 'system'),
);

// Android runs this handler without an activity, so it cannot be registered by a component.
notifee.onBackgroundEvent(async event => notificationPresses.handleEvent(event));

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
