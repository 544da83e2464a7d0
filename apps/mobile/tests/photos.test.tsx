import { screen } from '@testing-library/react-native';

import { buildAttachment, buildConversation, buildMessage } from './support/builders';
import {
  createDeferred,
  createSignedInEnvironment,
  type Environment,
  restartProcess,
} from './support/environment';
import { HttpFailure } from './support/FakeServer';
import {
  applyChange,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderThread,
  selectOption,
} from './support/renderApp';

let environment: Environment;
let conversation;

async function openThread(fields = {}) {
  environment = await createSignedInEnvironment();
  const ownFields = { mode: 'human', assignee_id: environment.member.id };
  conversation = await renderThread(environment, { ...ownFields, ...fields });
}

async function takePhoto() {
  await pressButton('Attach photo');
  await pressButton('Take photo');
}

async function attachPhoto() {
  await takePhoto();
  await pressButton('Use photo');
}

async function restartApp() {
  await applyChange(() => environment.device.lifecycle.setState('background'));
  screen.unmount();
  environment = await restartProcess(environment);
  await renderApp(environment);
  await pressElement(screen.getByText(conversation.customer_name));
}

function failUploads(status: number, body = {}) {
  environment.server.setRoute('POST /attachments', () => {
    throw new HttpFailure(status, body);
  });
}

function listSentPhotos() {
  return environment.server.listRows('messages').filter(message => message.attachment_id);
}

function expectComposerToHoldPhotoAndText(text: string) {
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
}

describe('with the camera denied', () => {
  beforeEach(async () => {
    await openThread();
    environment.device.camera.isPermissionGranted.setState(false);
    await fillField('Message', 'This one?');
    await pressButton('Attach photo');
  });

  it('explains why the camera is needed', () => {
    expect(screen.getByText(/Baton needs the camera/)).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    await pressButton('Open settings');

    expect(environment.device.camera.settingsOpenCount.getState()).toBe(1);
  });

  it('still attaches a photo from the gallery', async () => {
    await pressButton('Choose from gallery');
    await pressButton('Use photo');

    expectComposerToHoldPhotoAndText('This one?');
  });

  it('takes a photo and keeps the text after the camera is allowed in settings', async () => {
    await pressButton('Open settings');
    await applyChange(() => environment.device.lifecycle.setState('background'));
    environment.device.camera.isPermissionGranted.setState(true);
    await applyChange(() => environment.device.lifecycle.setState('active'));

    await pressButton('Take photo');
    await pressButton('Use photo');

    expectComposerToHoldPhotoAndText('This one?');
  });
});

describe('attaching', () => {
  beforeEach(() => openThread());

  describe('on Send', () => {
    beforeEach(async () => {
      await attachPhoto();
      await fillField('Message', 'This one?');
      await pressButton('Send');
    });

    it('sends the photo with its caption', () => {
      expect(listSentPhotos()).toMatchObject([{ body: 'This one?' }]);
    });

    it('removes the photo from the composer', () => {
      expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
    });
  });

  it('crops to the selected shape, at most 1,600 px a side', async () => {
    const cropImage = jest.spyOn(environment.device.imageEditor, 'cropImage');
    await takePhoto();

    await selectOption('1:1');
    await pressButton('Use photo');

    const expectedRegion = { x: 5, y: 0, width: 30, height: 30 };
    expect(cropImage).toHaveBeenCalledWith(expect.any(String), expectedRegion, 1600);
  });

  it('deletes the picked image when the crop is abandoned', async () => {
    const deletePickedImage = jest.spyOn(environment.device.camera, 'deletePickedImage');
    await takePhoto();

    await pressButton('Back');

    expect(deletePickedImage).toHaveBeenCalledTimes(1);
  });

  it('reports a photo that cannot be opened', async () => {
    jest.spyOn(environment.device.camera, 'takePhoto').mockResolvedValue({ status: 'failed' });

    await takePhoto();

    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  });

  it('deletes the file of a removed photo', async () => {
    await attachPhoto();

    await pressButton('Remove photo');

    expect(await environment.device.files.unsentPhotos.listFiles()).toEqual([]);
  });

  it('keeps the text and the photo in their own thread', async () => {
    const otherConversation = buildConversation({ customer_name: 'Tom Becker', mode: 'human' });
    await applyChange(() => environment.server.saveRow('conversations', otherConversation));
    await fillField('Message', 'This one?');
    await attachPhoto();

    await pressButton('Back');
    await pressElement(screen.getByText('Tom Becker'));
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();

    await pressButton('Back');
    await pressElement(screen.getByText(conversation.customer_name));
    expectComposerToHoldPhotoAndText('This one?');
  });

  it('keeps the text and the photo when the system terminates the process', async () => {
    await attachPhoto();
    await fillField('Message', 'This one?');

    await restartApp();

    expectComposerToHoldPhotoAndText('This one?');
  });

  it('shows the progress of an upload', async () => {
    environment.server.setRoute('POST /attachments', request => {
      request.onUploadProgress({ progress: 0.4 });
      return createDeferred().promise;
    });

    await attachPhoto();

    expect(screen.getByRole('progressbar', { name: 'Uploading 40%' })).toBeOnTheScreen();
  });

  it('keeps the message queued with Retry after a failed upload', async () => {
    failUploads(503);
    await attachPhoto();
    await pressButton('Send');
    expect(screen.getByText('Queued')).toBeOnTheScreen();
    environment.server.setRoute('POST /attachments', () => buildAttachment());

    await pressButton('Retry');

    expect(listSentPhotos()).toHaveLength(1);
  });

  it('states why the server refused a photo', async () => {
    failUploads(400, { code: 'photo_corrupt' });
    await attachPhoto();

    await pressButton('Send');

    expect(screen.getByText(/This photo is damaged/)).toBeOnTheScreen();
  });
});

it('refuses a WhatsApp caption of more than 1,024 characters', async () => {
  await openThread({ channel_kind: 'whatsapp' });
  await attachPhoto();

  await fillField('Message', 'a'.repeat(1025));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('a received photo', () => {
  beforeEach(() => openThread());

  async function receivePhoto() {
    const fields = { conversation_id: conversation.id, attachment: buildAttachment() };
    const message = buildMessage({ ...fields, kind: 'image' });
    await applyChange(() => environment.server.saveRow('messages', message));
    return message;
  }

  describe('on a tap', () => {
    beforeEach(async () => {
      await receivePhoto();
      await pressButton('View photo');
    });

    it('opens in the viewer', () => {
      expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
    });

    it("has its sender's name as the title", () => {
      expect(screen.getByRole('heading', { name: conversation.customer_name })).toBeOnTheScreen();
    });
  });

  it('loads on a tap after a failed download', async () => {
    environment.server.fetchFile.mockRejectedValueOnce(new Error('Connection reset'));
    await receivePhoto();

    await pressButton(/Tap to retry/);

    expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  });

  it('shows an error when the server could not fetch it', async () => {
    const message = buildMessage({
      conversation_id: conversation.id,
      kind: 'image',
      media_state: 'failed',
    });

    await applyChange(() => environment.server.saveRow('messages', message));

    expect(screen.getByText(/did not arrive/)).toBeOnTheScreen();
  });

  it('loads when the network returns', async () => {
    environment.server.fetchFile.mockRejectedValueOnce(new Error('Connection reset'));
    await receivePhoto();

    await applyChange(() => environment.device.network.setHasNetwork(false));
    await applyChange(() => environment.device.network.setHasNetwork(true));

    expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  });

  it('disappears from the viewer when its message is deleted', async () => {
    const message = await receivePhoto();
    await pressButton('View photo');

    await applyChange(() => environment.server.deleteRow('messages', message));

    expect(screen.queryByLabelText('Photo')).toBeNull();
  });
});
