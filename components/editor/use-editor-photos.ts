import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";

import type { EditorPhoto } from "@/components/editor/photo-sheet";
import type { PhotoSource } from "@/device/photos";
import type { ReportPhoto } from "@/domain/report";
import { canRemovePhoto } from "@/domain/report-access";
import type { LocalPhoto } from "@/domain/report-input";
import { RULES } from "@/generated/rules";
import { useCurrentMember } from "@/hooks/use-current-member";
import { type PhotoCapture, usePhotoCapture } from "@/hooks/use-photo-capture";
import type { ReportForm } from "@/hooks/use-report-form";

type EditorPhotos = {
  photos: EditorPhoto[];
  freeSlotCount: number;
  addPhotos: (source: PhotoSource) => Promise<void>;
  capture: PhotoCapture;
};

/** The report's stored photos that the user has kept, then those added in the form. */
export function useEditorPhotos(form: ReportForm, storedPhotos: ReportPhoto[]): EditorPhotos {
  const { user } = useCurrentMember();
  const [addedPhotos, removedPhotoIds] = useWatch({
    control: form.control,
    name: ["addedPhotos", "removedPhotoIds"],
  });

  // Reads the form, because a capture or a crop ends several renders after it started.
  function updateAddedPhotos(update: (photos: LocalPhoto[]) => LocalPhoto[]): void {
    form.setValue("addedPhotos", update(form.getValues("addedPhotos")));
    form.clearErrors("addedPhotos");
  }

  const capture = usePhotoCapture((photo) => updateAddedPhotos((current) => [...current, photo]));

  function describeStoredPhoto(photo: ReportPhoto): EditorPhoto {
    const remove = () => form.setValue("removedPhotoIds", [...removedPhotoIds, photo.clientId]);
    return {
      key: photo.clientId,
      id: photo.id,
      localPath: photo.localPath,
      remove: canRemovePhoto(user, photo) ? remove : null,
      crop: null,
    };
  }

  function describeAddedPhoto(photo: LocalPhoto): EditorPhoto {
    const replace = (croppedPhoto: LocalPhoto) =>
      updateAddedPhotos((current) =>
        current.map((other) => (other.path === photo.path ? croppedPhoto : other)),
      );
    return {
      key: photo.path,
      id: null,
      localPath: photo.path,
      remove: () =>
        updateAddedPhotos((current) => current.filter(({ path }) => path !== photo.path)),
      crop: { original: photo, replace },
    };
  }

  const photos = [
    ...storedPhotos
      .filter((photo) => !removedPhotoIds.includes(photo.clientId))
      .map(describeStoredPhoto),
    ...addedPhotos.map(describeAddedPhoto),
  ];
  const freeSlotCount = Math.max(0, RULES.limits.photosPerReport - photos.length);

  async function addPhotos(source: PhotoSource): Promise<void> {
    if (form.getValues("isPickingPhoto")) return;
    form.setValue("isPickingPhoto", true);
    await capture.capturePhotos(source, freeSlotCount);
    form.setValue("isPickingPhoto", false);
  }

  const recoverInterruptedPick = useEffectEvent(async () => {
    if (!form.getValues("isPickingPhoto")) return;
    await capture.recoverPhotos(freeSlotCount);
    form.setValue("isPickingPhoto", false);
  });
  useEffect(() => void recoverInterruptedPick(), []);

  return { photos, freeSlotCount, addPhotos, capture };
}
