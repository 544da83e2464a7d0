import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageCropper from '@react-native-community/image-editor';

import { deletePath } from './files';
import { systemImageEditor } from './imageEditor';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@react-native-community/image-editor', () => ({ cropImage: jest.fn() }));
jest.mock('./files', () => ({ deletePath: jest.fn() }));

const cropper = jest.mocked(ImageCropper);
const resizer = jest.mocked(ImageResizer);
const resizedImage = { uri: 'file:///resized.jpg', width: 1600, height: 1200 };

function cropPhoto() {
  const region = { x: 10, y: 20, width: 2000, height: 1500 };
  return systemImageEditor.cropImage('file:///picked.jpg', region, 1600);
}

beforeEach(() => {
  jest.resetAllMocks();
  const file = { ...resizedImage, name: '', path: '', size: 1 };
  const croppedFile = { ...file, uri: 'file:///cropped.jpg', base64: '' };
  cropper.cropImage.mockResolvedValue({ ...croppedFile, type: 'image/jpeg' });
  resizer.createResizedImage.mockResolvedValue(file);
});

it('passes the region to the cropper', async () => {
  await cropPhoto();

  expect(cropper.cropImage.mock.lastCall).toMatchObject([
    'file:///picked.jpg',
    { offset: { x: 10, y: 20 }, size: { width: 2000, height: 1500 } },
  ]);
});

it('downscales the crop to a JPEG without metadata', async () => {
  const options = { mode: 'contain', onlyScaleDown: true };
  const expected = ['file:///cropped.jpg', 1600, 1600, 'JPEG', 85, 0, null, false, options];

  expect(await cropPhoto()).toEqual(resizedImage);
  expect(resizer.createResizedImage.mock.lastCall).toEqual(expected);
});

it('deletes the intermediate file even if downscaling fails', async () => {
  resizer.createResizedImage.mockRejectedValue(new Error('Unable to resize image.'));

  await expect(cropPhoto()).rejects.toThrow('Unable to resize');

  expect(deletePath).toHaveBeenCalledWith('file:///cropped.jpg');
});
