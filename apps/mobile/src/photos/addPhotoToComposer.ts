import { v4 as generateUuid } from 'uuid';

import type { Device } from '../native/device';
import type { CropRegion } from '../native/imageEditor';
import { MAX_PHOTO_SIDE } from '../rules/limits';
import type { OrganizationSession } from '../session/organizationSession';
import { updateComposer } from '../state/composers';

interface PhotoCrop {
  conversationId: string;
  sourceUri: string;
  region: CropRegion;
}

/** Saves the cropped photo, and starts its upload so that it overlaps with typing the caption. */
export async function addPhotoToComposer(
  { imageEditor, files }: Device,
  { store, photoUploads }: OrganizationSession,
  { conversationId, sourceUri, region }: PhotoCrop
): Promise<void> {
  const { uri, width, height } = await imageEditor.cropImage(sourceUri, region, MAX_PHOTO_SIDE);
  const photo = { fileName: `${generateUuid()}.jpg`, width, height };
  await files.unsentPhotos.moveFile(uri, photo.fileName);
  updateComposer(store, conversationId, { photo });
  if (store.getState().hasNetwork) {
    // After a failure, the outbox uploads the photo again when its message is sent.
    void Promise.allSettled([photoUploads.uploadPhoto(photo)]);
  }
}
