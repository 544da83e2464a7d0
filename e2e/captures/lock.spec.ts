import { captureScreen } from '../support/capture';
import { pressDeviceButton, setDeviceCheckbox } from '../support/devicePanel';
import { test } from '../support/fixtures';
import { enableLock } from '../support/lock';

test('lock', async ({ app, page }) => {
  await app.signIn('new@example.com');
  await enableLock(app);
  await captureScreen(page, 'settings-lock-on');

  await pressDeviceButton(page, 'Background for 2 minutes');
  await captureScreen(page, 'device-panel', [{ width: 900, height: 900 }]);
  await page.addStyleTag({ content: '#device dialog { opacity: 0; }' });
  await captureScreen(page, 'lock');

  await setDeviceCheckbox(page, 'Biometrics enrolled', false);
  await app.getButton('No match').click();
  await app.getButton('Use device passcode').click();
  await captureScreen(page, 'lock-passcode');

  await setDeviceCheckbox(page, 'Passcode prompt available', false);
  await app.getButton('No match').click();
  await app.getButton('Unlock').click();
  await captureScreen(page, 'lock-password');

  await app.getButton('Can’t unlock?').click();
  await captureScreen(page, 'lock-recovery');
});

test('settings with no biometrics enrolled', async ({ app, page }) => {
  await app.signIn('new@example.com');
  await setDeviceCheckbox(page, 'Biometrics enrolled', false);
  await app.openTab('Settings');
  await captureScreen(page, 'settings-lock-unavailable');
});
