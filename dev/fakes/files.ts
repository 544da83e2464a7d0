import type { DeviceFiles, FileDirectory } from '@baton/mobile/src/native/files';

import type { FakeNetwork } from './network';
import { createFakeStorage, type FakeDisk } from './storage';

/** A file's URI is a data URL of its content. */
export function createFakeFiles(
  disk: FakeDisk,
  network: FakeNetwork,
  fetchFile: typeof fetch
): DeviceFiles {
  const fetchIfOnline: typeof fetch = (...args) =>
    network.hasNetwork()
      ? fetchFile(...args)
      : Promise.reject(new Error('The device has no network.'));
  return {
    // In memory, because downloads would exceed the quota of the preview's localStorage.
    downloads: createFakeDirectory({}, 'downloads', fetchIfOnline),
    unsentPhotos: createFakeDirectory(disk, 'unsent-photos', fetchIfOnline),
  };
}

function createFakeDirectory(
  disk: FakeDisk,
  directoryName: string,
  fetchFile: typeof fetch
): FileDirectory {
  const storage = createFakeStorage(disk, directoryName);

  function getUri(name: string): string {
    return disk[`${directoryName}:${name}`] ?? '';
  }

  function readBytes(name: string): Uint8Array<ArrayBuffer> {
    return Uint8Array.from(atob(getUri(name).split(',')[1] ?? ''), byte => byte.charCodeAt(0));
  }

  return {
    getUri,
    hasFile: name => Promise.resolve(getUri(name) !== ''),
    copyFile: (sourceUri, name) => storage.setItem(name, sourceUri),
    moveFile: (sourceUri, name) => storage.setItem(name, sourceUri),
    buildUploadPart: (name, type) => new File([readBytes(name)], name, { type }),
    deleteFile: name => storage.removeItem(name),
    clear: () => storage.clear(),

    async listFiles() {
      const names = await storage.getAllKeys();
      return names.map(name => ({ name, sizeBytes: readBytes(name).length }));
    },

    async downloadFile({ url, headers, signal }, name) {
      const response = await fetchFile(url, { headers, signal });
      if (response.status !== 200) {
        throw new Error(`The download failed with status ${response.status}.`);
      }
      const bytes = new Uint8Array(await response.arrayBuffer());
      const base64 = btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
      const mime = response.headers.get('Content-Type') ?? '';
      await storage.setItem(name, `data:${mime};base64,${base64}`);
    },
  };
}
