import type { Camera } from '@baton/mobile/src/native/camera';
import type { ImageEditor, ImageFile } from '@baton/mobile/src/native/imageEditor';

import { createObservable, type Observable } from './observable';

/** A grey JPEG. */
export const SAMPLE_IMAGE: ImageFile = {
  uri: 'data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAeACgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AAAAAAAD/2Q==',
  width: 40,
  height: 30,
};

export interface FakeCamera extends Camera {
  isPermissionGranted: Observable<boolean>;
  settingsOpenCount: Observable<number>;
}

export function createFakeCamera(): FakeCamera {
  const isPermissionGranted = createObservable(true);
  const settingsOpenCount = createObservable(0);
  return {
    isPermissionGranted,
    settingsOpenCount,
    hasPermission: () => Promise.resolve(isPermissionGranted.getState()),
    requestPermission: () => Promise.resolve(isPermissionGranted.getState()),
    openSettings() {
      settingsOpenCount.setState(settingsOpenCount.getState() + 1);
      return Promise.resolve();
    },
    takePhoto: () => Promise.resolve({ status: 'picked', image: SAMPLE_IMAGE }),
    pickFromGallery: () => Promise.resolve({ status: 'picked', image: SAMPLE_IMAGE }),
    deletePickedImage: () => Promise.resolve(),
  };
}

/** Reports the region's size, and leaves the pixels unchanged. */
export function createFakeImageEditor(): ImageEditor {
  return { cropImage: (uri, { width, height }) => Promise.resolve({ uri, width, height }) };
}
