import { chooseFiles, readBlob } from "@/dev/stand-ins/file-chooser";
import { getPreviewSetting } from "@/dev/stand-ins/preview-controls";
import type { CropRectangle, ImageFile, PhotoService } from "@/device/photos";
import type { ImageSize } from "@/domain/photo-size";
import { getUploadSize, PHOTO_JPEG_QUALITY } from "@/domain/photo-size";

async function describeImage(file: File): Promise<ImageFile> {
  const { width, height } = await createImageBitmap(file);
  return { uri: URL.createObjectURL(file), width, height };
}

async function renderJpeg(uri: string, source: CropRectangle, size: ImageSize): Promise<ImageFile> {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const { width, height } = size;
  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext("2d")
    ?.drawImage(
      bitmap,
      source.originX,
      source.originY,
      source.width,
      source.height,
      0,
      0,
      width,
      height,
    );
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), width: canvas.width, height: canvas.height };
}

export const photos: PhotoService = {
  pick: async (source, maxCount) => {
    if (getPreviewSetting("preview.isPhotoPermissionDenied") === "true") {
      return { status: "permission_denied" };
    }
    const files = await chooseFiles(["image/*"], source === "gallery");
    const images = await Promise.all(files.slice(0, maxCount).map(describeImage));
    return { status: "picked", images };
  },
  recoverInterruptedPick: async () => [],
  resize: (image) =>
    renderJpeg(image.uri, { ...image, originX: 0, originY: 0 }, getUploadSize(image)),
  crop: (image, rectangle) => renderJpeg(image.uri, rectangle, rectangle),
  // A page cannot clear the browser's HTTP cache.
  clearCache: async () => undefined,
};
