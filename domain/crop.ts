import clamp from "lodash/clamp";

import type { ImageSize } from "@/domain/photo-size";

/** Edges as fractions of the image's width and height. */
export type CropArea = { left: number; top: number; right: number; bottom: number };
export type CropCorner = keyof typeof CORNER_EDGES;
/** A movement, in the same fractions. */
export type CropOffset = { x: number; y: number };

export const FULL_CROP_AREA: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };
export const CORNER_EDGES = {
  topLeft: ["left", "top"],
  topRight: ["right", "top"],
  bottomLeft: ["left", "bottom"],
  bottomRight: ["right", "bottom"],
} as const;
export const MIN_CROP_FRACTION = 0.2;

export function moveCropCorner(area: CropArea, corner: CropCorner, offset: CropOffset): CropArea {
  const movedEdges: CropArea = {
    left: clamp(area.left + offset.x, 0, area.right - MIN_CROP_FRACTION),
    right: clamp(area.right + offset.x, area.left + MIN_CROP_FRACTION, 1),
    top: clamp(area.top + offset.y, 0, area.bottom - MIN_CROP_FRACTION),
    bottom: clamp(area.bottom + offset.y, area.top + MIN_CROP_FRACTION, 1),
  };
  const [xEdge, yEdge] = CORNER_EDGES[corner];
  return { ...area, [xEdge]: movedEdges[xEdge], [yEdge]: movedEdges[yEdge] };
}

export function moveCropArea(area: CropArea, offset: CropOffset): CropArea {
  const x = clamp(offset.x, -area.left, 1 - area.right);
  const y = clamp(offset.y, -area.top, 1 - area.bottom);
  return { left: area.left + x, top: area.top + y, right: area.right + x, bottom: area.bottom + y };
}

/** Whole pixels inside the image: the native crop throws on a rectangle that exceeds it. */
export function toPixelRectangle(area: CropArea, { width, height }: ImageSize) {
  const originX = clamp(Math.round(area.left * width), 0, width - 1);
  const originY = clamp(Math.round(area.top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(area.right * width) - originX, 1, width - originX),
    height: clamp(Math.round(area.bottom * height) - originY, 1, height - originY),
  };
}
