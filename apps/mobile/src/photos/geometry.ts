import type { CropRegion } from '../native/imageEditor';

export const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

/** Relative to the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The position of the content's centre, and its magnification. */
export interface Transform extends Point {
  scale: number;
}

export interface ZoomLayout {
  /** The image's size on screen at scale 1. */
  content: Size;
  viewport: Size;
}

export const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 };

export function getAspectRatio({ width, height }: Size): number {
  return width / height;
}

/** Returns the largest size of `aspectRatio` that fits inside `bounds`. */
export function computeContainSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Returns the smallest size of `aspectRatio` that covers `bounds`. */
export function computeCoverSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.max(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

// The worklets plugin turns these declarations into constants, so each precedes its callers.
export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limits the position so that no gap opens between the content and the viewport's edge. */
export function clampTransform(transform: Transform, { content, viewport }: ZoomLayout): Transform {
  'worklet';
  const { x, y, scale } = transform;
  const maxX = Math.max(content.width * scale - viewport.width, 0) / 2;
  const maxY = Math.max(content.height * scale - viewport.height, 0) / 2;
  return { x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY), scale };
}

/** Multiplies the scale by `factor`, keeping the content at `focus` stationary. */
export function zoomTransform(
  transform: Transform,
  factor: number,
  focus: Point,
  layout: ZoomLayout
): Transform {
  'worklet';
  const scale = clampNumber(transform.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  const x = focus.x + (transform.x - focus.x) * appliedFactor;
  const y = focus.y + (transform.y - focus.y) * appliedFactor;
  return clampTransform({ x, y, scale }, layout);
}

/** Returns the pixels of `image` that the viewport shows. */
export function computeCropRegion(
  image: Size,
  { content, viewport }: ZoomLayout,
  transform: Transform
): CropRegion {
  const pixelsPerPoint = image.width / (content.width * transform.scale);
  const width = clampNumber(Math.round(viewport.width * pixelsPerPoint), 1, image.width);
  const height = clampNumber(Math.round(viewport.height * pixelsPerPoint), 1, image.height);
  const x = Math.round((image.width - width) / 2 - transform.x * pixelsPerPoint);
  const y = Math.round((image.height - height) / 2 - transform.y * pixelsPerPoint);
  return {
    x: clampNumber(x, 0, image.width - width),
    y: clampNumber(y, 0, image.height - height),
    width,
    height,
  };
}
