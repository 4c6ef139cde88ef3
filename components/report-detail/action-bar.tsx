import { View } from "react-native";

import { TransitionButton } from "@/components/report-detail/transition-button";
import type { TransitionFlow } from "@/components/report-detail/use-transition-flow";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { PRIMARY_ACTION_HEIGHT, RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type ActionBarProps = {
  flow: TransitionFlow;
  commentCount: number;
  onAddPhoto: () => void;
  onWriteComment: () => void;
};

export function ActionBar({ flow, commentCount, onAddPhoto, onWriteComment }: ActionBarProps) {
  const t = useTranslation();
  const styles = useStyles();
  return (
    <View testID="report-actions" style={styles.bar}>
      <IconButton
        icon="camera-outline"
        label={t("detail.photos.add")}
        onPress={onAddPhoto}
        style={styles.iconButton}
      />
      {flow.mainTransition ? (
        <>
          <IconButton
            icon="chatbubble-outline"
            label={t("detail.comments.write")}
            badgeCount={commentCount}
            badgeTone="primary"
            onPress={onWriteComment}
            style={styles.iconButton}
          />
          <TransitionButton
            transition={flow.mainTransition}
            onPress={flow.startTransition}
            style={styles.mainButton}
          />
        </>
      ) : (
        <Button
          icon="chatbubble-outline"
          label={t("detail.comments.write")}
          variant="secondary"
          onPress={onWriteComment}
          style={styles.mainButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.inline },
  iconButton: {
    width: PRIMARY_ACTION_HEIGHT,
    height: PRIMARY_ACTION_HEIGHT,
    borderRadius: RADII.button,
    borderColor: colors.inputBorder,
  },
  mainButton: { flex: 1, paddingHorizontal: SPACING.inline },
}));
