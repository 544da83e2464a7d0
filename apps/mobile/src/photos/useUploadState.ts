import { useStore } from 'zustand';

import { useSession } from '../session/sessionContext';
import type { UnsentPhoto } from '../state/store';
import type { UploadState } from '../sync/photoUploads';

/** Returns undefined until an upload of `photo` starts. */
export function useUploadState(photo: UnsentPhoto | undefined): UploadState | undefined {
  return useStore(useSession().photoUploads.store, states => photo && states[photo.fileName]);
}
