/** The preview's entry point: the phone app, with fakes in place of the device adapters. */
import { networkTransport } from '@baton/mobile/src/api/transport';
import { App } from '@baton/mobile/src/App';
import { createAccount } from '@baton/mobile/src/session/account';
import { createRoot } from 'react-dom/client';

import { createFakeDevice } from '../fakes/device';
import { browserPhotoSources, canvasImageEditor } from './browserPhotos';

const rootElement = document.getElementById('app');
if (!rootElement) {
  throw new Error('index.html has no element with id "app".');
}

const device = createFakeDevice(localStorage);
device.camera = { ...device.camera, ...browserPhotoSources };
device.imageEditor = canvasImageEditor;
window.addEventListener('online', () => device.network.setHasNetwork(true));
window.addEventListener('offline', () => device.network.setHasNetwork(false));
window.addEventListener('pagehide', () => device.lifecycle.setState('background'));

const account = createAccount({
  device,
  transport: networkTransport,
  allowsHttp: true,
  defaultServerUrl: rootElement.dataset.serverUrl,
});

createRoot(rootElement).render(<App account={account} device={device} />);
