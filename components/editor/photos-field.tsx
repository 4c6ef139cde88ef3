import { useState } from "react";
import { useFormState } from "react-hook-form";
import { ActivityIndicator, Keyboard, ScrollView, View } from "react-native";

import { PhotoSheet } from "@/components/editor/photo-sheet";
import { useEditorPhotos } from "@/components/editor/use-editor-photos";
import { PhotoPermissionSheet } from "@/components/photos/photo-permission-sheet";
import { PhotoTile } from "@/components/photos/photo-tile";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING } from "@/constants/layout";
import type { ReportPhoto } from "@/domain/report";
import { RULES } from "@/generated/rules";
import type { ReportForm } from "@/hooks/use-report-form";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

const TILE_SIZE = 80;

type PhotosFieldProps = { form: ReportForm; storedPhotos: ReportPhoto[] };

export function PhotosField({ form, storedPhotos }: PhotosFieldProps) {
  const t = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { errors } = useFormState({ control: form.control, name: "addedPhotos" });
  const { photos, freeSlotCount, addPhotos, capture } = useEditorPhotos(form, storedPhotos);
  const [openPhotoKey, setOpenPhotoKey] = useState<string | null>(null);
  const openPhotoIndex = photos.findIndex((photo) => photo.key === openPhotoKey);
  const openPhoto = photos[openPhotoIndex];
  const canAdd = freeSlotCount > 0 && !capture.isCapturing;
  const counts = { count: photos.length, max: RULES.limits.photosPerReport };

  function openPhotoSheet(key: string): void {
    Keyboard.dismiss();
    setOpenPhotoKey(key);
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        <Touchable
          aria-label={`${t("editor.photos.take")}, ${counts.count}/${counts.max}`}
          disabled={!canAdd}
          onPress={() => addPhotos("camera")}
          style={[styles.action, styles.cameraAction]}
        >
          <Icon name="camera" size={24} color={colors.onPrimaryTint} />
          <Text variant="metaStrong" color={colors.onPrimaryTint} maxFontSizeMultiplier={1.5}>
            {t("editor.photos.takeCount", counts)}
          </Text>
        </Touchable>
        <Touchable
          aria-label={t("editor.photos.choose")}
          disabled={!canAdd}
          onPress={() => addPhotos("gallery")}
          style={styles.action}
        >
          <Icon name="images-outline" size={22} />
          <Text variant="metaStrong" maxFontSizeMultiplier={1.5}>
            {t("editor.photos.gallery")}
          </Text>
        </Touchable>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.key}
            aria-label={t("editor.photos.photo", { number: index + 1 })}
            onPress={() => openPhotoSheet(photo.key)}
          >
            <PhotoTile photo={photo} size="thumbnail" style={styles.tile} />
          </Touchable>
        ))}
        {capture.isCapturing && (
          <View style={[styles.action, styles.tile]}>
            <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />
          </View>
        )}
      </ScrollView>
      {errors.addedPhotos && (
        <Text role="alert" variant="control" tone="error">
          {errors.addedPhotos.message}
        </Text>
      )}
      {openPhoto && (
        <PhotoSheet
          title={t("editor.photos.photo", { number: openPhotoIndex + 1 })}
          photo={openPhoto}
          onClose={() => setOpenPhotoKey(null)}
        />
      )}
      <PhotoPermissionSheet capture={capture} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { marginHorizontal: -SPACING.screen },
  stripContent: { gap: SPACING.inline, paddingHorizontal: SPACING.screen },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  action: {
    minHeight: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: SPACING.list,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cameraAction: {
    minWidth: 98,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
