import fc from 'fast-check';

import {
  clampTransform,
  computeContainSize,
  computeCoverSize,
  computeCropRegion,
  getAspectRatio,
  IDENTITY_TRANSFORM,
  MAX_SCALE,
  zoomTransform,
} from './geometry';

const image = { width: 2000, height: 1500 };
const squareLayout = {
  content: { width: 400, height: 300 },
  viewport: { width: 300, height: 300 },
};
const center = { x: 0, y: 0 };

it('crops the centre square of an untouched image', () => {
  const region = computeCropRegion(image, squareLayout, IDENTITY_TRANSFORM);

  expect(region).toEqual({ x: 250, y: 0, width: 1500, height: 1500 });
});

it('stops a pan at the edge of the image', () => {
  const transform = clampTransform({ x: -900, y: 900, scale: 1 }, squareLayout);

  expect(transform).toEqual({ x: -50, y: 0, scale: 1 });
});

it('keeps the pixel at the focus stationary while zooming', () => {
  const transform = zoomTransform(IDENTITY_TRANSFORM, 2, { x: -150, y: -150 }, squareLayout);

  const region = computeCropRegion(image, squareLayout, transform);

  expect(region).toEqual({ x: 250, y: 0, width: 750, height: 750 });
});

it.each([
  [0.1, 1],
  [100, MAX_SCALE],
])('limits a zoom factor of %d to scale %d', (factor, expectedScale) => {
  expect(zoomTransform(IDENTITY_TRANSFORM, factor, center, squareLayout).scale).toBe(expectedScale);
});

it('returns a non-empty region inside any image', () => {
  const sideLength = fc.integer({ min: 1, max: 2560 });
  const offset = fc.integer({ min: -5000, max: 5000 });
  const scale = fc.double({ min: 1, max: MAX_SCALE, noNaN: true });
  const property = fc.property(
    fc.record({ width: sideLength, height: sideLength }),
    fc.constantFrom(1, 3 / 4, 16 / 9),
    fc.record({ x: offset, y: offset, scale }),
    (size, aspectRatio, transform) => {
      const viewport = computeContainSize(aspectRatio, { width: 358, height: 560 });
      const layout = { viewport, content: computeCoverSize(getAspectRatio(size), viewport) };

      const { x, y, width, height } = computeCropRegion(size, layout, transform);

      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(size.width);
      expect(y + height).toBeLessThanOrEqual(size.height);
    }
  );

  fc.assert(property, { seed: 1 });
});
