import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { ImageFile, PhotoSource } from "@/device/photos";
import type { LocalPhoto } from "@/domain/report-input";
import { useDevice } from "@/hooks/use-device";
import { useReportActions } from "@/hooks/use-report-actions";
import { useToast } from "@/hooks/use-toast";

export type PhotoCapture = {
  /** Opens the camera or the gallery. Never rejects: a failure shows a toast. */
  capturePhotos: (source: PhotoSource, maxCount: number) => Promise<void>;
  /** Takes over the photos of a pick during which Android killed the app. */
  recoverPhotos: (maxCount: number) => Promise<void>;
  /** True from the start of a pick until its last photo is stored. */
  isCapturing: boolean;
  /** The source whose permission was refused, for `PhotoPermissionSheet`. */
  deniedSource: PhotoSource | null;
  clearDeniedSource: () => void;
};

/** Calls `onPhoto` for each picked photo, as soon as it is resized and stored on the phone. */
export function usePhotoCapture(onPhoto: (photo: LocalPhoto) => unknown): PhotoCapture {
  const { photos } = useDevice();
  const { storePhoto } = useReportActions();
  const { showError } = useToast();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function storeImage(image: ImageFile): Promise<void> {
    await onPhoto(await storePhoto(await photos.resize(image)));
  }

  const capture = useMutation({
    mutationFn: async (getImages: () => Promise<ImageFile[]>) => {
      // One at a time: several decoded camera photos exceed a small phone's memory.
      for (const image of await getImages()) {
        await storeImage(image).catch(() => showError("photo_not_stored"));
      }
    },
  });

  async function pickImages(source: PhotoSource, maxCount: number): Promise<ImageFile[]> {
    const result = await photos.pick(source, maxCount);
    if (result.status === "picked") return result.images;
    setDeniedSource(source);
    return [];
  }

  return {
    capturePhotos: (source, maxCount) =>
      capture.mutateAsync(() => pickImages(source, maxCount)).catch(showError),
    recoverPhotos: (maxCount) =>
      capture
        .mutateAsync(async () => (await photos.recoverInterruptedPick()).slice(0, maxCount))
        .catch(showError),
    isCapturing: capture.isPending,
    deniedSource,
    clearDeniedSource: () => setDeniedSource(null),
  };
}
