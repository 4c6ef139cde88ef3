import { View } from "react-native";

import { ErrorBanner } from "@/components/ui/error-banner";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING, TOUCH_TARGET } from "@/constants/layout";
import { getTextError } from "@/domain/text-rules";
import { RULES } from "@/generated/rules";
import { useReportEdit } from "@/hooks/use-report-edit";
import { useTextDraft } from "@/hooks/use-text-draft";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

const CONTROL_HEIGHT = 52;

type CommentComposerProps = { reportClientId: string; onSent: () => void; onClose: () => void };

export function CommentComposer({ reportClientId, onSent, onClose }: CommentComposerProps) {
  const t = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { text, setText, draftKey } = useTextDraft(`comment:${reportClientId}`);
  const edit = useReportEdit(reportClientId, { draftKey });
  const error = getTextError(t, text, RULES.limits.commentMaxLength);

  return (
    <>
      <ErrorBanner error={edit.error} />
      <View style={styles.row}>
        <IconButton
          icon="close"
          label={t("detail.comments.closeComposer")}
          onPress={onClose}
          style={styles.close}
        />
        <View style={styles.field}>
          <TextInput
            aria-label={t("detail.comments.label")}
            placeholder={t("detail.comments.placeholder")}
            value={text}
            onChangeText={setText}
            isInvalid={Boolean(error)}
            autoFocus
            multiline
            style={styles.input}
          />
        </View>
        <Touchable
          aria-label={t("detail.comments.send")}
          disabled={text.trim() === "" || Boolean(error) || edit.isPending}
          onPress={() => edit.mutate({ comment: text }, { onSuccess: onSent })}
          style={styles.send}
        >
          <Icon name="send" color={colors.onPrimary} />
        </Touchable>
      </View>
      {error && (
        <Text role="alert" variant="control" tone="error">
          {error}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.inline },
  close: { height: CONTROL_HEIGHT, marginLeft: -12, marginRight: -SPACING.inline, borderWidth: 0 },
  field: { flex: 1 },
  input: { minHeight: TOUCH_TARGET, maxHeight: 120 },
  send: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.button,
    backgroundColor: colors.primary,
  },
}));
