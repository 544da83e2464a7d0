// Hermes lacks crypto.getRandomValues and Intl.PluralRules, so the polyfills load first.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { networkTransport } from './src/api/transport';
import { App } from './src/App';
import { createNativeDevice } from './src/native/createNativeDevice';
import { createPushService } from './src/push/pushService';
import { createAccount } from './src/session/account';

const device = createNativeDevice();
const account = createAccount({ device, transport: networkTransport, allowsHttp: __DEV__ });
const push = createPushService(account, device);

function Root() {
  return <App account={account} device={device} push={push} />;
}

AppRegistry.registerComponent(appName, () => Root);
