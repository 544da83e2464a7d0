import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttachment } from './support/builders';
import { applyChange, pressButton } from './support/renderApp';
import { renderWhatsAppThread } from './support/whatsApp';

const VOICE_NOTE = {
  kind: 'voice',
  attachment: buildAttachment({ mime: 'audio/mp4', duration_ms: 18_000 }),
};

let device, account, saveMessage, message;

beforeEach(async () => {
  ({ device, account, saveMessage } = await renderWhatsAppThread());
  message = await saveMessage(VOICE_NOTE);
  await pressButton('Play');
  await applyChange(getPlayer().onLoad);
});

function getPlayer() {
  return device.mediaPlayer.listPlayers()[0];
}

function countActivePlayers() {
  return device.mediaPlayer.listPlayers().filter(player => !player.isPaused).length;
}

it('shows the position while a voice note plays', async () => {
  await applyChange(() => getPlayer().onProgress(7000));

  expect(countActivePlayers()).toBe(1);
  expect(screen.getByText('0:07')).toBeOnTheScreen();
});

it('changes the speed', async () => {
  await pressButton('Playback speed 1×');

  expect(getPlayer().rate).toBe(1.5);
});

it('seeks to where a drag ends', () => {
  const slider = screen.getByRole('slider');
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 100 } } });

  fireEvent(slider, 'responderGrant', { nativeEvent: { pageX: 70, locationX: 10 } });
  fireEvent(slider, 'responderRelease', { nativeEvent: { pageX: 110 } });

  expect(getPlayer().seekRequest).toEqual({ positionMs: 9000 });
});

it('rewinds at the end', async () => {
  await applyChange(getPlayer().onEnd);

  expect(getPlayer()).toMatchObject({ isPaused: true, seekRequest: { positionMs: 0 } });
});

it('plays one voice note at a time', async () => {
  await saveMessage(VOICE_NOTE);

  await pressButton('Play');

  expect(countActivePlayers()).toBe(1);
  expect(screen.getAllByRole('button', { name: 'Pause' })).toHaveLength(1);
});

it.each([
  ['on leaving the thread', () => pressButton('Back')],
  ['in the background', () => applyChange(() => device.lifecycle.setState('background'))],
  ['on lock', () => applyChange(() => account.preferences.updateValues({ isLockEnabled: true }))],
  [
    'when the message is deleted',
    () => saveMessage({ ...message, kind: 'deleted', attachment: null }),
  ],
])('stops %s', async (_name, applyCause) => {
  await applyCause();

  expect(countActivePlayers()).toBe(0);
});

it('plays again after an error', async () => {
  await applyChange(getPlayer().onError);
  expect(screen.getByText('Could not play this. Try again.')).toBeOnTheScreen();

  await pressButton('Play');

  expect(countActivePlayers()).toBe(1);
});

it('plays a video instead of the voice note', async () => {
  await saveMessage({ kind: 'video', attachment: buildAttachment({ mime: 'video/mp4' }) });

  await pressButton('Play video');

  expect(device.mediaPlayer.listPlayers()).toHaveLength(2);
  expect(countActivePlayers()).toBe(1);
});
