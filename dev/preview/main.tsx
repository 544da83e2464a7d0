/** The preview's entry point: the phone app, with fakes in place of the device adapters. */
import { networkTransport } from '@baton/mobile/src/api/transport';
import { App } from '@baton/mobile/src/App';
import { createPushService } from '@baton/mobile/src/push/pushService';
import { createAccount } from '@baton/mobile/src/session/account';
import { createRoot } from 'react-dom/client';

import { createFakeDevice } from '../fakes/device';
import { bindTransportToNetwork } from '../fakes/transport';
import { extendAccessibilityInfo } from './accessibilityInfo';
import { leaveAppOnEnrolmentChange } from './biometricEnrolment';
import { bindLauncherToBrowser } from './browserLauncher';
import { browserPhotoSources, canvasImageEditor } from './browserPhotos';
import { BrowserPlayer } from './BrowserPlayer';
import { cancelClicksAfterDrag } from './dragClicks';
import { DevicePanel } from './panel/DevicePanel';

const rootElement = document.getElementById('app');
const panelElement = document.getElementById('device');
if (!rootElement || !panelElement) {
  throw new Error('index.html needs elements with the ids "app" and "device".');
}
cancelClicksAfterDrag(rootElement);
extendAccessibilityInfo();

const device = createFakeDevice(localStorage);
device.camera = { ...device.camera, ...browserPhotoSources };
device.imageEditor = canvasImageEditor;
device.launcher = bindLauncherToBrowser(device.launcher);
device.locales = { listPreferred: () => [...navigator.languages] };
device.mediaPlayer.Player = BrowserPlayer;
leaveAppOnEnrolmentChange(device);
window.addEventListener('online', () => device.network.setHasNetwork(true));
window.addEventListener('offline', () => device.network.setHasNetwork(false));
window.addEventListener('pagehide', () => device.lifecycle.setState('background'));

const account = createAccount({
  device,
  transport: bindTransportToNetwork(networkTransport, device.network),
  allowsHttp: true,
  defaultServerUrl: rootElement.dataset.serverUrl,
});
const push = createPushService(account, device);

createRoot(rootElement).render(<App account={account} device={device} push={push} />);
createRoot(panelElement).render(<DevicePanel device={device} />);
