import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { type CropArea, toPixelRectangle } from "@/domain/crop";
import type { LocalPhoto } from "@/domain/report-input";
import { useDevice } from "@/hooks/use-device";
import { useReportActions } from "@/hooks/use-report-actions";

/** Stores a cropped copy of `photo`, and leaves the original as it is. */
export function usePhotoCrop(photo: LocalPhoto): UseMutationResult<LocalPhoto, Error, CropArea> {
  const { files, photos } = useDevice();
  const { storePhoto } = useReportActions();
  return useMutation({
    mutationFn: async (area: CropArea) => {
      const image = { uri: files.getUri(photo.path), width: photo.width, height: photo.height };
      return storePhoto(await photos.crop(image, toPixelRectangle(area, image)));
    },
  });
}
