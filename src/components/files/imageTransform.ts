export const MAX_SCALE = 8;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A translation in screen points, and a scale about the viewport's centre. */
export interface ImageTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ImageTransform = {x: 0, y: 0, scale: 1};

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Scales by `factor`, keeping in place the point at `focus` from the viewport's centre. */
export function scaleTransform(
  transform: ImageTransform,
  factor: number,
  focus: Point = {x: 0, y: 0},
): ImageTransform {
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  return {
    x: focus.x - (focus.x - transform.x) * ratio,
    y: focus.y - (focus.y - transform.y) * ratio,
    scale,
  };
}

/** Limits the translation to the overflow of an image that fits `viewport` at scale 1. */
export function constrainTransform(
  {x, y, scale}: ImageTransform,
  viewport: Size,
  aspectRatio: number,
): ImageTransform {
  const width = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (width - viewport.width) / 2);
  const maxY = Math.max(0, (width / aspectRatio - viewport.height) / 2);
  return {x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY), scale};
}
