import { CachesDirectoryPath, readDir } from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { check, type Permission, PERMISSIONS, request } from 'react-native-permissions';

import { deletePath } from './files';
import { downscaleImage, type ImageFile } from './imageEditor';

// Leaves pixels to zoom into, and lets Android decode a 50-megapixel photo at half size.
const MAX_PICKED_SIDE = 2560;
const ANDROID_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

export type PickResult =
  { status: 'picked'; image: ImageFile } | { status: 'cancelled' | 'unavailable' | 'failed' };

/** A picked image is a temporary, upright JPEG without metadata. */
export interface Camera {
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Requires the permission: the picker neither asks for it nor reports a denial. */
  takePhoto: () => Promise<PickResult>;
  /** The system's photo picker needs no permission. */
  pickFromGallery: () => Promise<PickResult>;
  deletePickedImage: (uri: string) => Promise<void>;
}

export const systemCamera: Camera = {
  hasPermission: async () => (await check(getCameraPermission())) === 'granted',
  requestPermission: async () => (await request(getCameraPermission())) === 'granted',
  openSettings: () => Linking.openSettings(),
  deletePickedImage: deletePath,

  async takePhoto() {
    return convertResponse(
      await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
    );
  },

  async pickFromGallery() {
    return convertResponse(
      await launchImageLibrary({ mediaType: 'photo', assetRepresentationMode: 'compatible' })
    );
  },
};

function getCameraPermission(): Permission {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
}

async function convertResponse(response: ImagePickerResponse): Promise<PickResult> {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  const asset = response.assets?.[0];
  // An undecodable file has no error code, but a width of 0 on iOS and of -1 on Android.
  if (!asset?.uri || (asset.width ?? 0) <= 0) {
    return { status: response.errorCode === 'camera_unavailable' ? 'unavailable' : 'failed' };
  }
  try {
    // On Android, the picker's dimensions and the cropper ignore mirrored EXIF orientations.
    return { status: 'picked', image: await downscaleImage(asset.uri, MAX_PICKED_SIDE) };
  } catch {
    return { status: 'failed' };
  } finally {
    await Promise.allSettled([deletePickerFiles(asset.uri)]);
  }
}

async function deletePickerFiles(assetUri: string): Promise<void> {
  await deletePath(assetUri);
  // On Android the picker makes a second copy of a gallery photo, and does not report its path.
  for (const file of await readDir(CachesDirectoryPath)) {
    if (file.name.startsWith(ANDROID_PICKER_FILE_PREFIX)) {
      await deletePath(file.path);
    }
  }
}
