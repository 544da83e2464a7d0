import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';

const DOWNLOAD_TIMEOUT_MS = 15_000;

interface StoredFile {
  name: string;
  sizeBytes: number;
}

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Files are addressed by name, because iOS changes the app's absolute path at each update. */
export interface FileDirectory {
  getUri: (name: string) => string;
  hasFile: (name: string) => Promise<boolean>;
  /** Returns the oldest file first. */
  listFiles: () => Promise<StoredFile[]>;
  copyFile: (sourceUri: string, name: string) => Promise<void>;
  moveFile: (sourceUri: string, name: string) => Promise<void>;
  /** Rejects, and leaves no file, unless the whole body of a 200 response arrives. */
  downloadFile: (request: DownloadRequest, name: string) => Promise<void>;
  /** Returns a value for `FormData.append`. */
  buildUploadPart: (name: string, mime: string) => Blob;
  deleteFile: (name: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface DeviceFiles {
  /** The system may purge these files at any time. */
  downloads: FileDirectory;
  unsentPhotos: FileDirectory;
}

export function createDeviceFiles(): DeviceFiles {
  return {
    downloads: createFileDirectory(`${CachesDirectoryPath}/downloads`),
    unsentPhotos: createFileDirectory(`${DocumentDirectoryPath}/unsent-photos`),
  };
}

export async function deletePath(path: string): Promise<void> {
  // unlink rejects a path that does not exist.
  if (await exists(path)) {
    await unlink(path);
  }
}

function createFileDirectory(directoryPath: string): FileDirectory {
  function getPath(name: string): string {
    return `${directoryPath}/${name}`;
  }

  function getUri(name: string): string {
    return `file://${getPath(name)}`;
  }

  function ensureDirectory(): Promise<void> {
    return mkdir(directoryPath, { NSURLIsExcludedFromBackupKey: true });
  }

  return {
    getUri,
    hasFile: name => exists(getPath(name)),
    deleteFile: name => deletePath(getPath(name)),
    clear: () => deletePath(directoryPath),
    // React Native's FormData streams the file that such an object names.
    buildUploadPart: (name, type) => ({ uri: getUri(name), name, type }) as unknown as Blob,

    async listFiles() {
      const files = (await exists(directoryPath)) ? await readDir(directoryPath) : [];
      return files
        .sort((first, second) => Number(first.mtime) - Number(second.mtime))
        .map(({ name, size }) => ({ name, sizeBytes: size }));
    },

    async copyFile(sourceUri, name) {
      await ensureDirectory();
      await copyFile(sourceUri, getPath(name));
    },

    async moveFile(sourceUri, name) {
      await ensureDirectory();
      await moveFile(sourceUri, getPath(name));
    },

    async downloadFile(request, name) {
      // Android writes to the destination while the body arrives.
      const partialPath = `${getPath(name)}.part`;
      await ensureDirectory();
      try {
        await downloadToPath(request, partialPath);
        await moveFile(partialPath, getPath(name));
      } finally {
        await deletePath(partialPath);
      }
    },
  };
}

async function downloadToPath(
  { url, headers, signal }: DownloadRequest,
  path: string
): Promise<void> {
  if (signal.aborted) {
    throw new Error('The download was aborted before it started.');
  }
  const { statusCode } = await new Promise<{ statusCode: number }>((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // When a resumable download is interrupted, iOS calls this and never settles `promise`.
      resumable: abortDownload,
    });

    function abortDownload(): void {
      stopDownload(jobId);
      reject(new Error('The download was interrupted.'));
    }

    signal.addEventListener('abort', abortDownload);
    promise.finally(() => signal.removeEventListener('abort', abortDownload)).then(resolve, reject);
  });
  if (statusCode !== 200) {
    throw new Error(`The download failed with status ${statusCode}.`);
  }
}
