/** Edges as fractions of the image's width and height. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Corner {
  horizontal: "left" | "right";
  vertical: "top" | "bottom";
}

export interface Size {
  width: number;
  height: number;
}

export const fullCropArea: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };

const MIN_EXTENT = 0.15;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Moves one corner by a fraction of the image, keeping the area inside it and large enough to grab. */
export function moveCorner(area: CropArea, corner: Corner, deltaX: number, deltaY: number): CropArea {
  const horizontalEdge =
    corner.horizontal === "left"
      ? { left: clamp(area.left + deltaX, 0, area.right - MIN_EXTENT) }
      : { right: clamp(area.right + deltaX, area.left + MIN_EXTENT, 1) };
  const verticalEdge =
    corner.vertical === "top"
      ? { top: clamp(area.top + deltaY, 0, area.bottom - MIN_EXTENT) }
      : { bottom: clamp(area.bottom + deltaY, area.top + MIN_EXTENT, 1) };
  return { ...area, ...horizontalEdge, ...verticalEdge };
}

/** Rounds each edge, so that the rectangle never extends past the image. */
export function toPixelRectangle(area: CropArea, size: Size): Size & { left: number; top: number } {
  const left = Math.round(area.left * size.width);
  const top = Math.round(area.top * size.height);
  return {
    left,
    top,
    width: Math.round(area.right * size.width) - left,
    height: Math.round(area.bottom * size.height) - top,
  };
}
