import { viewDocument } from '@react-native-documents/viewer';
import { Linking, Share } from 'react-native';

import { createLauncher } from './launcher';

jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
}));

const FILE = { uri: 'file:///cache/a.pdf', mime: 'application/pdf', title: 'Invoice.pdf' };
const FILE_TYPE_ERROR = Object.assign(new Error(), { code: 'UNABLE_TO_OPEN_FILE_TYPE' });

beforeEach(() => {
  jest.mocked(viewDocument).mockReset();
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  jest.spyOn(Share, 'share').mockReset().mockResolvedValue({ action: 'sharedAction' });
});

it('reports a URL that no app accepts', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found'));

  expect(await createLauncher('android').openUrl('tel:+525555500142')).toBe(false);
});

it.each([
  ['ios', 'https://maps.apple.com/?ll=19.35,-99.16&q=19.35,-99.16'],
  ['android', 'geo:19.35,-99.16?q=19.35,-99.16'],
])('opens a location in the maps app of %s', async (platform, url) => {
  await createLauncher(platform).openMap(19.35, -99.16);

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

it("passes a file's type and name to the viewer", async () => {
  await createLauncher('ios').openFile(FILE, { allowsModal: true });

  expect(viewDocument).toHaveBeenCalledWith({
    uri: FILE.uri,
    mimeType: FILE.mime,
    headerTitle: FILE.title,
  });
});

it('reports a file that no Android app accepts', async () => {
  jest.mocked(viewDocument).mockRejectedValue(FILE_TYPE_ERROR);

  expect(await createLauncher('android').openFile(FILE, { allowsModal: true })).toBe(false);
});

it('shares a file that iOS cannot preview', async () => {
  jest.mocked(viewDocument).mockRejectedValue(FILE_TYPE_ERROR);

  await createLauncher('ios').openFile(FILE, { allowsModal: true });

  expect(Share.share).toHaveBeenCalledWith({ url: FILE.uri });
});

it('shares instead of previewing on iOS when a modal is not allowed', async () => {
  await createLauncher('ios').openFile(FILE, { allowsModal: false });

  expect(viewDocument).not.toHaveBeenCalled();
  expect(Share.share).toHaveBeenCalledWith({ url: FILE.uri });
});
