import { useDevice } from '../native/device';
import { useStackNavigation } from '../routes/useStackNavigation';
import type { UnsentPhoto } from '../state/store';

interface UnsentImage {
  uri: string;
  openViewer: () => void;
}

export function useUnsentImage({ fileName, width, height }: UnsentPhoto): UnsentImage {
  const navigation = useStackNavigation();
  const uri = useDevice().files.unsentPhotos.getUri(fileName);
  return {
    uri,
    openViewer: () => navigation.navigate('PhotoViewer', { image: { uri, width, height } }),
  };
}
