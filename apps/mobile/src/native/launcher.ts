import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { Linking, type PlatformOSType, Share } from 'react-native';

interface LocalFile {
  uri: string;
  mime: string;
  title: string;
}

/** Hands content to another app. Each function resolves to false if no app accepts it. */
export interface Launcher {
  openUrl: (url: string) => Promise<boolean>;
  openMap: (latitude: number, longitude: number) => Promise<boolean>;
  /** iOS previews a file in a modal above the app, unless `allowsModal` is false. */
  openFile: (file: LocalFile, options: { allowsModal: boolean }) => Promise<boolean>;
}

export function createLauncher(platform: PlatformOSType): Launcher {
  return {
    openUrl,

    openMap(latitude, longitude) {
      const point = `${latitude},${longitude}`;
      return openUrl(
        platform === 'ios'
          ? `https://maps.apple.com/?ll=${point}&q=${point}`
          : `geo:${point}?q=${point}`
      );
    },

    async openFile(file, { allowsModal }) {
      if (platform !== 'ios') {
        return viewFile(file);
      }
      const isPreviewed = allowsModal && (await viewFile(file));
      if (!isPreviewed) {
        await Share.share({ url: file.uri });
      }
      return true;
    },
  };
}

function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false
  );
}

async function viewFile({ uri, mime, title }: LocalFile): Promise<boolean> {
  try {
    await viewDocument({ uri, mimeType: mime, headerTitle: title });
    return true;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
      return false;
    }
    throw error;
  }
}
