import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

/** Grey cards that hold the layout during a first load. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const t = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.image} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: "40%" }]} />
            <View style={styles.line} />
            <View style={[styles.line, { width: "65%" }]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.list },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  image: { width: 68, height: 68, borderRadius: RADII.button, backgroundColor: colors.inset },
  lines: { flex: 1, gap: SPACING.list },
  line: { height: 12, borderRadius: RADII.pill, backgroundColor: colors.inset },
}));
