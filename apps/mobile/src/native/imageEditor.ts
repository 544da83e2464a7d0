import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageCropper from '@react-native-community/image-editor';

import { deletePath } from './files';

// At this quality, even 1,600 by 1,600 pixels of noise stay below the 5 MB limit.
const JPEG_QUALITY = 85;

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

/** In whole pixels, inside the image. */
export interface CropRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ImageEditor {
  /** Writes `region` to a temporary JPEG whose longer side is at most `maxSide`. */
  cropImage: (uri: string, region: CropRegion, maxSide: number) => Promise<ImageFile>;
}

export const systemImageEditor: ImageEditor = {
  async cropImage(uri, { x, y, width, height }, maxSide) {
    const cropped = await ImageCropper.cropImage(uri, {
      offset: { x, y },
      size: { width, height },
      format: 'jpeg',
      quality: 1,
    });
    try {
      return await downscaleImage(cropped.uri, maxSide);
    } finally {
      await deletePath(cropped.uri);
    }
  },
};

/** Writes a temporary JPEG with the EXIF orientation applied to its pixels, and no metadata. */
export async function downscaleImage(sourceUri: string, maxSide: number): Promise<ImageFile> {
  const rotation = 0;
  const outputPath = null;
  const keepsMetadata = false;
  const { uri, width, height } = await ImageResizer.createResizedImage(
    sourceUri,
    maxSide,
    maxSide,
    'JPEG',
    JPEG_QUALITY,
    rotation,
    outputPath,
    keepsMetadata,
    { mode: 'contain', onlyScaleDown: true }
  );
  return { uri, width, height };
}
