export type ImageSize = { width: number; height: number };

export const PHOTO_JPEG_QUALITY = 0.8;
const MAX_LONG_EDGE_PX = 2048;

/** Scales `size` down to the upload limit, keeping its aspect ratio. Never scales up. */
export function getUploadSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
