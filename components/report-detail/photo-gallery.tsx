import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { PhotoImage } from "@/components/photos/photo-image";
import { GalleryButton } from "@/components/report-detail/gallery-button";
import { GalleryPlaceholder } from "@/components/report-detail/gallery-placeholder";
import { PhotoRemovalSheet } from "@/components/report-detail/photo-removal-sheet";
import { Text } from "@/components/ui/text";
import { ModalToastHost } from "@/components/ui/toast-host";
import { INK } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import type { Report, ReportPhoto } from "@/domain/report";
import { canRemovePhoto } from "@/domain/report-access";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useFormatters } from "@/hooks/use-formatters";
import { useMemberNames } from "@/hooks/use-members";
import { useTranslation } from "@/hooks/use-translation";

type PhotoGalleryProps = { report: Report; initialIndex: number; onClose: () => void };

/** Full screen: swipe between photos, pinch or double tap to zoom, swipe down to close. */
export function PhotoGallery({ report, initialIndex, onClose }: PhotoGalleryProps) {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { user } = useCurrentMember();
  const getMemberName = useMemberNames();
  const { formatInstant } = useFormatters();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isRemoving, setIsRemoving] = useState(false);
  // A colleague's change must not move the pages, or the photo to remove, under the user's finger.
  const [openedPhotos] = useState(report.photos);
  const photos = openedPhotos.map(
    (opened) => report.photos.find(({ clientId }) => clientId === opened.clientId) ?? opened,
  );
  const photo = photos[index];
  if (!photo) return null;

  // In two frames: iOS cannot dismiss two stacked modals at once.
  function closeAfterRemoval(): void {
    setIsRemoving(false);
    requestAnimationFrame(onClose);
  }

  const renderPhoto = (item: ReportPhoto) => (
    <PhotoImage
      photo={item}
      isFullSize
      placeholder={<GalleryPlaceholder />}
      style={fitContainer(item.width / item.height, windowSize)}
    />
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("detail.photos.gallery")}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.page}>
        <StatusBar style="light" />
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          windowSize={3}
          keyExtractor={(item) => item.clientId}
          renderItem={renderPhoto}
          onIndexChange={setIndex}
          onSwipe={(direction) => direction === "down" && onClose()}
        />
        <View style={[styles.bar, { top: 0, paddingTop: insets.top + 12 }]}>
          <GalleryButton icon="close" label={t("common.close")} onPress={onClose} />
          <Text role="heading" variant="heading" color={INK.text} style={styles.title}>
            {t("detail.photos.position", { number: index + 1, total: photos.length })}
          </Text>
          {canRemovePhoto(user, photo) && (
            <GalleryButton
              icon="trash-outline"
              label={t("editor.photos.remove")}
              onPress={() => setIsRemoving(true)}
            />
          )}
        </View>
        <View style={[styles.bar, { bottom: 0, paddingBottom: insets.bottom + 12 }]}>
          <View style={styles.title}>
            <Text variant="label" color={INK.text}>
              {`${t(`detail.photos.stage.${photo.stage}`)} · ${getMemberName(photo.uploadedBy)}`}
            </Text>
            <Text variant="meta" color={INK.textSecondary}>
              {photo.isPending ? t("common.waitingToSync") : formatInstant(photo.takenAt)}
            </Text>
          </View>
          <GalleryButton
            icon="chevron-back"
            label={t("detail.photos.previous")}
            isDisabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
          <GalleryButton
            icon="chevron-forward"
            label={t("detail.photos.next")}
            isDisabled={index === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        </View>
        {isRemoving && (
          <PhotoRemovalSheet
            reportClientId={report.clientId}
            photoClientId={photo.clientId}
            onRemoved={closeAfterRemoval}
            onClose={() => setIsRemoving(false)}
          />
        )}
        <ModalToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: INK.background },
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.list,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 12,
    backgroundColor: `${INK.background}CC`,
  },
  title: { flex: 1 },
});
