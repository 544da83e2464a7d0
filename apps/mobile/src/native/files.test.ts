import * as fileSystem from '@dr.pogodin/react-native-fs';

import { createDeviceFiles } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));

const library = jest.mocked(fileSystem);
const { downloads, unsentPhotos } = createDeviceFiles();
const headers = { Authorization: 'Bearer token' };

function downloadPhoto(signal = new AbortController().signal) {
  return downloads.downloadFile({ url: 'https://baton.test/a', headers, signal }, 'a.jpg');
}

function mockDownloadStatus(statusCode: number) {
  const result = { jobId: 7, statusCode, bytesWritten: 1 } as fileSystem.DownloadResultT;
  library.downloadFile.mockReturnValue({ jobId: 7, promise: Promise.resolve(result) });
}

function mockPendingDownload(onStart: (options: fileSystem.DownloadFileOptionsT) => void) {
  library.downloadFile.mockImplementation(options => {
    void Promise.resolve(options).then(onStart);
    return { jobId: 7, promise: new Promise(() => undefined) };
  });
}

beforeEach(() => jest.resetAllMocks());

it('moves an unsent photo to a directory that is neither purged nor backed up', async () => {
  await unsentPhotos.moveFile('file:///caches/b.JPEG', 'a.jpg');

  expect(library.mkdir).toHaveBeenCalledWith('/documents/unsent-photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(library.moveFile).toHaveBeenCalledWith(
    'file:///caches/b.JPEG',
    '/documents/unsent-photos/a.jpg'
  );
});

it('builds the upload part that React Native streams from disk', () => {
  expect(unsentPhotos.buildUploadPart('a.jpg', 'image/jpeg')).toEqual({
    uri: 'file:///documents/unsent-photos/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('lists the oldest file first', async () => {
  library.exists.mockResolvedValue(true);
  library.readDir.mockResolvedValue([
    { name: 'new', size: 1, mtime: new Date(2000) },
    { name: 'old', size: 2, mtime: new Date(1000) },
  ] as fileSystem.ReadDirResItemT[]);

  expect(await downloads.listFiles()).toEqual([
    { name: 'old', sizeBytes: 2 },
    { name: 'new', sizeBytes: 1 },
  ]);
});

it('clears a directory that does not exist', async () => {
  library.exists.mockResolvedValue(false);
  library.unlink.mockRejectedValue(new Error('File does not exist'));

  await expect(downloads.clear()).resolves.toBeUndefined();
});

it.each([
  ['with the credentials', { headers }],
  ['without the system HTTP cache', { cacheable: false }],
])('downloads %s', async (_name, expectedOptions) => {
  mockDownloadStatus(200);

  await downloadPhoto();

  expect(library.downloadFile.mock.lastCall?.[0]).toMatchObject(expectedOptions);
});

it('gives a download its name only once it is complete', async () => {
  mockDownloadStatus(200);

  await downloadPhoto();

  const partialPath = library.downloadFile.mock.lastCall?.[0].toFile;
  expect(library.moveFile).toHaveBeenCalledWith(partialPath, '/caches/downloads/a.jpg');
});

it.each([401, 404, 503])('rejects status %d, which the library resolves', async statusCode => {
  mockDownloadStatus(statusCode);

  await expect(downloadPhoto()).rejects.toThrow(`status ${statusCode}`);
});

it('rejects an interrupted download that iOS reports only as resumable', async () => {
  mockPendingDownload(options => options.resumable?.({ jobId: 7 }));

  await expect(downloadPhoto()).rejects.toThrow('interrupted');
});

describe('an aborted download', () => {
  beforeEach(async () => {
    const controller = new AbortController();
    mockPendingDownload(() => controller.abort());
    library.exists.mockResolvedValue(true);
    await Promise.allSettled([downloadPhoto(controller.signal)]);
  });

  it('is stopped', () => {
    expect(library.stopDownload).toHaveBeenCalledWith(7);
  });

  it('leaves no partial file', () => {
    expect(library.unlink).toHaveBeenCalledWith('/caches/downloads/a.jpg.part');
  });
});
