import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { PhotoGallery } from "@/components/report-detail/photo-gallery";
import { PhotoTile } from "@/components/report-detail/photo-tile";
import { SPACING } from "@/constants/layout";
import { findBeforeAndAfter } from "@/domain/lifecycle";
import type { Report } from "@/domain/report";
import { useTranslation } from "@/hooks/use-translation";

const SMALL_TILE_SIZE = 72;
// The strip shows two photos before it is scrolled; the others load only their thumbnails.
const FULL_SIZE_COUNT = 2;

/** Before and after side by side when both exist, then a strip of the other photos. */
export function PhotoSection({ report }: { report: Report }) {
  const t = useTranslation();
  const contentWidth = useWindowDimensions().width - 2 * SPACING.screen;
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { photos } = report;
  const comparison = findBeforeAndAfter(photos);
  const stripPhotos = photos.filter((photo) => !comparison?.includes(photo));
  const largeTile = {
    width: photos.length > 1 ? contentWidth * 0.75 : contentWidth,
    height: Math.min(contentWidth * 0.5, 260),
  };

  return (
    <>
      {comparison && (
        <View style={styles.comparison}>
          {comparison.map((photo) => (
            <PhotoTile
              key={photo.clientId}
              photo={photo}
              isFullSize
              caption={t(`detail.photos.stage.${photo.stage}`)}
              accessibilityLabel={t(`detail.photos.stagePhoto.${photo.stage}`)}
              onPress={() => setOpenIndex(photos.indexOf(photo))}
              style={styles.comparedTile}
            />
          ))}
        </View>
      )}
      {stripPhotos.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={[styles.strip, comparison && styles.stripBelowComparison]}
          contentContainerStyle={styles.stripContent}
        >
          {stripPhotos.map((photo, index) => (
            <PhotoTile
              key={photo.clientId}
              photo={photo}
              isFullSize={!comparison && index < FULL_SIZE_COUNT}
              caption={
                !comparison && photo.stage === "after" ? t("detail.photos.stage.after") : undefined
              }
              accessibilityLabel={t("detail.photos.position", {
                number: photos.indexOf(photo) + 1,
                total: photos.length,
              })}
              onPress={() => setOpenIndex(photos.indexOf(photo))}
              style={comparison ? styles.smallTile : largeTile}
            />
          ))}
        </ScrollView>
      )}
      {openIndex !== null && (
        <PhotoGallery report={report} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: "row", gap: SPACING.inline },
  comparedTile: { flex: 1, aspectRatio: 1 },
  strip: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  stripBelowComparison: { marginTop: SPACING.inline - SPACING.card },
  stripContent: { gap: SPACING.inline, paddingHorizontal: SPACING.screen },
  smallTile: { width: SMALL_TILE_SIZE, height: SMALL_TILE_SIZE },
});
