/** Photos with real pixels for the preview: a drawn camera scene, a file chooser, a canvas crop. */
import type { Camera, PickResult } from '@baton/mobile/src/native/camera';
import type { CropRegion, ImageEditor, ImageFile } from '@baton/mobile/src/native/imageEditor';

const MAX_PICKED_SIDE = 2560;

const LEAVES = [-68, 62, -42, 38, -18, 14, -2].map(
  (angle, index) =>
    `<g transform="translate(200 205) rotate(${angle}) scale(${0.72 + index * 0.05})">
      <path d="M0-35C-36-70-24-125 0-160C24-125 36-70 0-35" fill="hsl(140 42% ${24 + index * 3}%)"/>
      <path d="M0 0V-145" stroke="hsl(110 35% 55%)" stroke-width="1.5"/>
    </g>`
);
const CAMERA_SCENE = `
  <svg xmlns="http://www.w3.org/2000/svg" width="2560" height="1920" viewBox="0 0 400 300">
    <path d="M0 0H400V300H0Z" fill="wheat"/>
    <path d="M30 20L130 35V170L30 185Z" fill="cornsilk"/>
    <path d="M0 245H400V300H0Z" fill="tan"/>
    ${LEAVES.join('')}
    <path d="M164 205H236L226 272H174Z" fill="sienna"/>
    <rect x="158" y="195" width="84" height="17" rx="3" fill="chocolate"/>
  </svg>`;

export const browserPhotoSources: Pick<Camera, 'takePhoto' | 'pickFromGallery'> = {
  takePhoto: () => pickImage(`data:image/svg+xml,${encodeURIComponent(CAMERA_SCENE)}`),

  async pickFromGallery() {
    const file = await chooseFile();
    return file ? pickImage(URL.createObjectURL(file)) : { status: 'cancelled' };
  },
};

export const canvasImageEditor: ImageEditor = {
  cropImage: async (uri, region, maxSide) => drawRegion(await loadImage(uri), region, maxSide),
};

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickImage(uri: string): Promise<PickResult> {
  try {
    const image = await loadImage(uri);
    const region = { x: 0, y: 0, width: image.naturalWidth, height: image.naturalHeight };
    return { status: 'picked', image: drawRegion(image, region, MAX_PICKED_SIDE) };
  } catch {
    return { status: 'failed' };
  }
}

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

function drawRegion(image: HTMLImageElement, region: CropRegion, maxSide: number): ImageFile {
  const scale = Math.min(maxSide / Math.max(region.width, region.height), 1);
  const width = Math.round(region.width * scale);
  const height = Math.round(region.height * scale);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas
    .getContext('2d')
    ?.drawImage(image, region.x, region.y, region.width, region.height, 0, 0, width, height);
  return { uri: canvas.toDataURL('image/jpeg', 0.85), width, height };
}
