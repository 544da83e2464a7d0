import type { FileDirectory } from '../native/files';
import { updateComposer } from '../state/composers';
import type { OrganizationState, OrganizationStore } from '../state/store';
import type { PhotoUploads } from './photoUploads';

/** Keeps a photo's file and upload for exactly as long as a composer or the outbox refers to it. */
export async function trackUnsentPhotos(
  store: OrganizationStore,
  directory: FileDirectory,
  uploads: PhotoUploads
): Promise<void> {
  store.subscribe((state, previous) => {
    if (state.outbox !== previous.outbox || state.composers !== previous.composers) {
      deleteUnreferencedFiles(listReferencedNames(previous));
    }
  });

  function deleteUnreferencedFiles(names: string[]): void {
    const referencedNames = listReferencedNames(store.getState());
    const unreferencedNames = names.filter(name => !referencedNames.includes(name));
    unreferencedNames.forEach(uploads.cancelUpload);
    // The next start deletes any file that remains.
    void Promise.allSettled(unreferencedNames.map(directory.deleteFile));
  }

  const storedNames = (await directory.listFiles()).map(file => file.name);
  deleteUnreferencedFiles(storedNames);
  // A crash can come after a photo's deletion and before the write of its composer.
  for (const [conversationId, { photo }] of Object.entries(store.getState().composers)) {
    if (photo && !storedNames.includes(photo.fileName)) {
      updateComposer(store, conversationId, { photo: undefined });
    }
  }
}

function listReferencedNames({ outbox, composers }: OrganizationState): string[] {
  return [...outbox, ...Object.values(composers)].flatMap(({ photo }) => photo?.fileName ?? []);
}
