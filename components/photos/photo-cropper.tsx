import { useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { CropFrame } from "@/components/photos/crop-frame";
import { PhotoImage } from "@/components/photos/photo-image";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import { StackHeader } from "@/components/ui/header";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { ModalToastHost } from "@/components/ui/toast-host";
import { INK } from "@/constants/colors";
import { TOUCH_TARGET } from "@/constants/layout";
import { FULL_CROP_AREA } from "@/domain/crop";
import type { LocalPhoto } from "@/domain/report-input";
import { usePhotoCrop } from "@/hooks/use-photo-crop";
import { useTranslation } from "@/hooks/use-translation";

// Keeps the handles on the screen, and clear of Android's back gesture.
const STAGE_MARGIN = TOUCH_TARGET * 0.75;

type PhotoCropperProps = {
  photo: LocalPhoto;
  onCrop: (croppedPhoto: LocalPhoto) => void;
  onClose: () => void;
};

/** Full screen, and open while mounted. */
export function PhotoCropper({ photo, onCrop, onClose }: PhotoCropperProps) {
  const t = useTranslation();
  const crop = usePhotoCrop(photo);
  const [area, setArea] = useState(FULL_CROP_AREA);
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const scale = Math.min(
    (stageSize.width - 2 * STAGE_MARGIN) / photo.width,
    (stageSize.height - 2 * STAGE_MARGIN) / photo.height,
  );
  const size = { width: photo.width * scale, height: photo.height * scale };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("editor.crop.title")}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Screen>
          <StackHeader title={t("editor.crop.title")} isModal onBack={onClose} />
          <View onLayout={(event) => setStageSize(event.nativeEvent.layout)} style={styles.stage}>
            {scale > 0 && (
              <CropFrame size={size} area={area} onChange={setArea}>
                <PhotoImage
                  photo={{ id: null, localPath: photo.path }}

                  style={styles.photo}
                />
              </CropFrame>
            )}
          </View>
          <ScreenFooter>
            <ErrorBanner error={crop.error && "photo_not_stored"} />
            <Text variant="detail" tone="textSecondary" style={styles.hint}>
              {t("editor.crop.hint")}
            </Text>
            <Button
              label={t("editor.crop.apply")}
              icon="crop"
              isLoading={crop.isPending}
              isDisabled={area === FULL_CROP_AREA}
              onPress={() => crop.mutate(area, { onSuccess: onCrop })}
            />
          </ScreenFooter>
        </Screen>
        <ModalToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: INK.background,
  },
  photo: { flex: 1 },
  hint: { textAlign: "center" },
});
