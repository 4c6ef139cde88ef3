export type PhotoSource = "camera" | "gallery";
export type ImageFile = { uri: string; width: number; height: number };
export type CropRectangle = { originX: number; originY: number; width: number; height: number };

/** `images` is empty when the user cancels. */
export type PhotoPickResult =
  { status: "picked"; images: ImageFile[] } | { status: "permission_denied" };

export type PhotoService = {
  pick: (source: PhotoSource, maxCount: number) => Promise<PhotoPickResult>;
  /** Returns what the picker produced after Android killed the app behind it. */
  recoverInterruptedPick: () => Promise<ImageFile[]>;
  /** Writes an upright JPEG at quality 0.8 with a long edge of at most 2048 px, never upscaled. */
  resize: (image: ImageFile) => Promise<ImageFile>;
  crop: (image: ImageFile, rectangle: CropRectangle) => Promise<ImageFile>;
  /** Deletes the downloaded photos that the image component keeps for offline use. */
  clearCache: () => Promise<void>;
};
