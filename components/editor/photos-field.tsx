import { useState } from "react";
import { useFormState } from "react-hook-form";
import { ActivityIndicator, Keyboard, useWindowDimensions, View } from "react-native";

import { PhotoSheet } from "@/components/editor/photo-sheet";
import { useEditorPhotos } from "@/components/editor/use-editor-photos";
import { PhotoImage } from "@/components/photos/photo-image";
import { PhotoPermissionSheet } from "@/components/photos/photo-permission-sheet";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING } from "@/constants/layout";
import type { ReportPhoto } from "@/domain/report";
import { RULES } from "@/generated/rules";
import type { ReportForm } from "@/hooks/use-report-form";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

const MIN_TILE_SIZE = 80;

/** The width at which whole columns fill the screen. */
function useTileWidth(): number {
  const rowWidth = useWindowDimensions().width - 2 * SPACING.screen + SPACING.inline;
  const columnCount = Math.floor(rowWidth / (MIN_TILE_SIZE + SPACING.inline));
  return Math.floor(rowWidth / columnCount) - SPACING.inline;
}

type PhotosFieldProps = { form: ReportForm; storedPhotos: ReportPhoto[] };

export function PhotosField({ form, storedPhotos }: PhotosFieldProps) {
  const t = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const width = useTileWidth();
  const { errors } = useFormState({ control: form.control, name: "addedPhotos" });
  const { photos, freeSlotCount, addPhotos, capture } = useEditorPhotos(form, storedPhotos);
  const [openPhotoNumber, setOpenPhotoNumber] = useState<number | null>(null);
  const openPhoto = openPhotoNumber === null ? undefined : photos[openPhotoNumber - 1];
  const canAdd = freeSlotCount > 0 && !capture.isCapturing;
  const counts = { count: photos.length, max: RULES.limits.photosPerReport };

  function openPhotoSheet(photoNumber: number): void {
    Keyboard.dismiss();
    setOpenPhotoNumber(photoNumber);
  }

  return (
    <>
      <View style={styles.grid}>
        <Touchable
          aria-label={`${t("editor.photos.take")}, ${counts.count}/${counts.max}`}
          disabled={!canAdd}
          onPress={() => addPhotos("camera")}
          style={[styles.action, styles.cameraAction, { width }]}
        >
          <Icon name="camera" size={24} color={colors.onPrimaryTint} />
          <Text
            variant="metaStrong"
            color={colors.onPrimaryTint}
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {t("editor.photos.takeCount", counts)}
          </Text>
        </Touchable>
        <Touchable
          aria-label={t("editor.photos.choose")}
          disabled={!canAdd}
          onPress={() => addPhotos("gallery")}
          style={[styles.action, { width }]}
        >
          <Icon name="images-outline" size={22} />
          <Text variant="metaStrong" maxFontSizeMultiplier={1.3} style={styles.label}>
            {t("editor.photos.gallery")}
          </Text>
        </Touchable>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.key}
            aria-label={t("editor.photos.photo", { number: index + 1 })}
            onPress={() => openPhotoSheet(index + 1)}
          >
            <PhotoImage photo={photo} style={[styles.tile, { width }]} />
          </Touchable>
        ))}
        {capture.isCapturing && (
          <View style={[styles.action, { width }]}>
            <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />
          </View>
        )}
      </View>
      {errors.addedPhotos && (
        <Text role="alert" variant="control" tone="error">
          {errors.addedPhotos.message}
        </Text>
      )}
      {openPhotoNumber !== null && openPhoto && (
        <PhotoSheet
          title={t("editor.photos.photo", { number: openPhotoNumber })}
          photo={openPhoto}
          onClose={() => setOpenPhotoNumber(null)}
        />
      )}
      <PhotoPermissionSheet capture={capture} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.inline },
  tile: {
    height: MIN_TILE_SIZE,
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
  action: {
    minHeight: MIN_TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { textAlign: "center" },
  cameraAction: {
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
