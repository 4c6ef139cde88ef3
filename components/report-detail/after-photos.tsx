import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoPermissionSheet } from "@/components/photos/photo-permission-sheet";
import { PhotoGallery } from "@/components/report-detail/photo-gallery";
import { PhotoTile } from "@/components/report-detail/photo-tile";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { SPACING } from "@/constants/layout";
import type { Report } from "@/domain/report";
import { canAddPhoto } from "@/domain/report-access";
import { useCurrentMember } from "@/hooks/use-current-member";
import type { ReportPhotoCapture } from "@/hooks/use-report-photo-capture";
import { useTranslation } from "@/hooks/use-translation";

type AfterPhotosProps = { report: Report; capture: ReportPhotoCapture };

/** The photo field of the completion sheet. A photo joins the report at once, so none is lost. */
export function AfterPhotos({ report, capture }: AfterPhotosProps) {
  const t = useTranslation();
  const canAdd = canAddPhoto(useCurrentMember().user, report);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const afterPhotos = report.photos.filter((photo) => photo.stage === "after");

  return (
    <Field
      label={t("detail.photos.stagePhoto.after")}
      hint={canAdd ? undefined : t("errors.photo_limit_reached")}
    >
      {afterPhotos.length > 0 && (
        <View style={styles.row}>
          {afterPhotos.map((photo, index) => (
            <PhotoTile
              key={photo.clientId}
              photo={photo}
              accessibilityLabel={t("detail.photos.position", {
                number: index + 1,
                total: afterPhotos.length,
              })}
              onPress={() => setOpenIndex(report.photos.indexOf(photo))}
              style={styles.tile}
            />
          ))}
        </View>
      )}
      {canAdd && (
        <View style={styles.row}>
          <Button
            label={t("editor.photos.take")}
            icon="camera-outline"
            variant="secondary"
            isDisabled={capture.isCapturing}
            onPress={() => capture.addPhotos("camera", "after")}
            style={styles.button}
          />
          <Button
            label={t("editor.photos.gallery")}
            icon="images-outline"
            variant="secondary"
            isDisabled={capture.isCapturing}
            onPress={() => capture.addPhotos("gallery", "after")}
            style={styles.button}
          />
        </View>
      )}
      {openIndex !== null && (
        <PhotoGallery report={report} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
      <PhotoPermissionSheet capture={capture} />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.inline },
  tile: { width: 88, height: 88 },
  button: { flexGrow: 1 },
});
