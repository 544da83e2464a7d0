import type { Page } from '@playwright/test';

import { runPython } from '../../dev/launcher/python';
import type { AppPage } from './AppPage';
import { getStackConfiguration } from './stack';

const WRITE_SCRIPT = `
import sys
from PIL import ExifTags, Image
image = Image.new("RGB", (4032, 3024), "blue")
image.paste("red", (0, 0, 2016, 3024))
exif = Image.Exif()
exif[ExifTags.Base.Orientation] = 6
exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (19.0, 25.0, 42.0)}
image.save(sys.argv[1], exif=exif)`;

const INSPECT_SCRIPT = `
import json, sys
from PIL import Image
image = Image.open(sys.argv[1], formats=["JPEG"])
top, bottom = ("red" if image.getpixel((0, y))[0] > 128 else "blue" for y in (0, -1))
print(json.dumps({"size": image.size, "hasExif": "exif" in image.info, "top": top, "bottom": bottom}))`;

/** Writes a rotated 4032×3024 JPEG with GPS data. Upright, it is red above blue. */
export async function writeRotatedPhoto(path: string) {
  await runPython(getStackConfiguration(), '-c', WRITE_SCRIPT, path);
}

export async function inspectJpeg(path: string) {
  return JSON.parse(await runPython(getStackConfiguration(), '-c', INSPECT_SCRIPT, path));
}

export async function attachCameraPhoto(app: AppPage) {
  await app.getButton('Attach photo').click();
  await app.getButton('Take photo').click();
  await app.getButton('Use photo').click();
  await app.getButton('Remove photo').waitFor();
}

/** Moves one finger along each `[startX, startY, endX, endY]` path, all at once. */
export async function performTouchGesture(page: Page, ...paths: number[][]) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = paths.map(([startX, startY, endX, endY], id) => ({
      id,
      x: startX + ((endX - startX) * step) / stepCount,
      y: startY + ((endY - startY) * step) / stepCount,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
