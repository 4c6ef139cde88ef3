import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { CATEGORY_ICONS } from "@/components/reports/report-appearance";
import { Icon } from "@/components/ui/icon";
import { RADII } from "@/constants/layout";
import type { ReportSummary } from "@/domain/report";
import { usePhotoSource } from "@/hooks/use-photo-source";
import { createThemedStyles } from "@/hooks/use-theme";

type ReportThumbnailProps = { report: ReportSummary; size?: number };

/** The report's first photo, over its category's icon, which shows when there is none. */
export function ReportThumbnail({ report, size = 72 }: ReportThumbnailProps) {
  const styles = useStyles();
  const { source, onError } = usePhotoSource(report.thumbnail, "thumbnail");
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name={CATEGORY_ICONS[report.category]} size={size * 0.4} tone="textSecondary" />
      {source && (
        <Image
          source={source}
          onError={onError}
          recyclingKey={report.clientId}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
}));
