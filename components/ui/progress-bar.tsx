import { View } from "react-native";

import { RADII } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/use-theme";

/** `percent` is from 0 to 100; `label` is the accessible name. */
export function ProgressBar({ percent, label }: { percent: number; label: string }) {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    overflow: "hidden",
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  fill: { height: "100%", borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
