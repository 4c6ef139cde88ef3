import { useState } from "react";
import { StyleSheet } from "react-native";

import { PhotoCropper } from "@/components/photos/photo-cropper";
import { PhotoImage } from "@/components/photos/photo-image";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import type { PhotoLocation } from "@/domain/report";
import type { LocalPhoto } from "@/domain/report-input";
import { useTranslation } from "@/hooks/use-translation";

export type EditorPhoto = PhotoLocation & {
  key: string;
  /** Null when the user may not remove the photo. */
  remove: (() => void) | null;
  /** Null for a photo that is already saved with the report. */
  crop: { original: LocalPhoto; replace: (croppedPhoto: LocalPhoto) => void } | null;
};

type PhotoSheetProps = { title: string; photo: EditorPhoto; onClose: () => void };

export function PhotoSheet({ title, photo, onClose }: PhotoSheetProps) {
  const t = useTranslation();
  const [isCropping, setIsCropping] = useState(false);
  const { crop, remove } = photo;
  const actions = (
    <>
      {crop && (
        <Button
          label={t("editor.photos.crop")}
          icon="crop"
          variant="secondary"
          onPress={() => setIsCropping(true)}
        />
      )}
      {remove && (
        <Button
          label={t("editor.photos.remove")}
          icon="trash-outline"
          variant="secondaryDestructive"
          onPress={() => {
            onClose();
            remove();
          }}
        />
      )}
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={actions}>
      <PhotoImage photo={photo} isFullSize contentFit="contain" style={styles.photo} />
      {crop && isCropping && (
        <PhotoCropper
          photo={crop.original}
          onCrop={(croppedPhoto) => {
            setIsCropping(false);
            crop.replace(croppedPhoto);
          }}
          onClose={() => setIsCropping(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3 } });
