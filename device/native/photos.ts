import { Image } from "expo-image";
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { ImageFile, PhotoPickResult, PhotoService } from "@/device/photos";
import { getUploadSize, PHOTO_JPEG_QUALITY } from "@/domain/photo-size";

// Quality 1 leaves the single lossy encoding to `resize`.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

function toImageFiles({ assets }: ImagePicker.ImagePickerResult): ImageFile[] {
  return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

async function takePhoto(): Promise<PhotoPickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: "permission_denied" };
  return {
    status: "picked",
    images: toImageFiles(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  };
}

/** The system's picker runs outside the app, so it needs no permission. */
async function pickFromGallery(maxCount: number): Promise<PhotoPickResult> {
  const result = await ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  // Older Android pickers ignore `selectionLimit`.
  return { status: "picked", images: toImageFiles(result).slice(0, maxCount) };
}

/** Releases the native bitmaps at once: ten decoded camera photos exceed a small phone's memory. */
async function saveJpeg(context: ImageManipulatorContext): Promise<ImageFile> {
  const bitmap = await context.renderAsync();
  try {
    const { uri, width, height } = await bitmap.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    bitmap.release();
    context.release();
  }
}

export const photos: PhotoService = {
  pick: (source, maxCount) => (source === "camera" ? takePhoto() : pickFromGallery(maxCount)),

  recoverInterruptedPick: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? toImageFiles(result) : [];
  },

  resize: async (image) => {
    // The picker's dimensions can be zero or precede the EXIF rotation; the decoded ones cannot.
    const context = ImageManipulator.manipulate(image.uri);
    const decoded = await context.renderAsync();
    const size = getUploadSize({ width: decoded.width, height: decoded.height });
    decoded.release();
    return saveJpeg(context.resize(size));
  },

  crop: (image, rectangle) => saveJpeg(ImageManipulator.manipulate(image.uri).crop(rectangle)),

  clearCache: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
