import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";

import type { EditorPhoto } from "@/components/editor/photo-sheet";
import type { PhotoSource } from "@/device/photos";
import type { LocalPhoto, ReportPhoto } from "@/domain/report";
import { canRemovePhoto } from "@/domain/report-access";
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
  const capture = usePhotoCapture((photo) =>
    setAddedPhotos([...form.getValues("addedPhotos"), photo]),
  );

  function setAddedPhotos(photos: LocalPhoto[]): void {
    form.setValue("addedPhotos", photos);
    form.clearErrors("addedPhotos");
  }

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
      setAddedPhotos(addedPhotos.map((other) => (other === photo ? croppedPhoto : other)));
    return {
      key: photo.path,
      id: null,
      localPath: photo.path,
      remove: () => setAddedPhotos(addedPhotos.filter((other) => other !== photo)),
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
