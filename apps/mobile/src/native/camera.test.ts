import { readDir, type ReadDirResItemT } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { check, request } from 'react-native-permissions';

import { systemCamera } from './camera';
import { deletePath } from './files';
import { downscaleImage } from './imageEditor';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readDir: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock')
);
jest.mock('./files', () => ({ deletePath: jest.fn() }));
jest.mock('./imageEditor', () => ({ downscaleImage: jest.fn() }));

const asset = { uri: 'file:///original.jpg', width: 3024, height: 4032 };
const uprightImage = { uri: 'file:///upright.jpg', width: 1920, height: 2560 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(readDir).mockResolvedValue([]);
  jest.mocked(downscaleImage).mockResolvedValue(uprightImage);
  jest.mocked(launchCamera).mockResolvedValue({ assets: [asset] });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });
});

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('maps permission status %s to %s', async (status, expected) => {
  jest.mocked(request).mockResolvedValue(status);

  expect(await systemCamera.requestPermission()).toBe(expected);
});

it("checks the platform's permission without a prompt", async () => {
  await systemCamera.hasPermission();

  expect(check).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  expect(request).not.toHaveBeenCalled();
});

it.each(['takePhoto', 'pickFromGallery'] as const)('%s returns an upright copy', async method => {
  expect(await systemCamera[method]()).toEqual({ status: 'picked', image: uprightImage });
});

it.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'permission' }, 'failed'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'failed'],
  [{ assets: [{ ...asset, width: 0 }] }, 'failed'],
  [{ assets: [{ ...asset, width: -1 }] }, 'failed'],
])('maps the picker response %j to %s', async (response, expectedStatus) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await systemCamera.takePhoto()).toEqual({ status: expectedStatus });
});

it('reports a failure when the resizer cannot decode the file', async () => {
  jest.mocked(downscaleImage).mockRejectedValue(new Error('Unable to load source image from path'));

  expect(await systemCamera.pickFromGallery()).toEqual({ status: 'failed' });
});

it("deletes the picker's copies of the original, and no other file", async () => {
  jest.mocked(readDir).mockResolvedValue([
    { name: 'rn_image_picker_lib_temp_1.jpg', path: '/second-copy.jpg' },
    { name: 'upright.jpg', path: '/upright.jpg' },
  ] as ReadDirResItemT[]);

  await systemCamera.pickFromGallery();

  expect(jest.mocked(deletePath).mock.calls).toEqual([[asset.uri], ['/second-copy.jpg']]);
});
