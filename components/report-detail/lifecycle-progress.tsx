import { View } from "react-native";

import { NoteQuote } from "@/components/report-detail/note-quote";
import { Text } from "@/components/ui/text";
import { RADII } from "@/constants/layout";
import { getHistory, LIFECYCLE_STEPS } from "@/domain/lifecycle";
import type { Report } from "@/domain/report";
import { useFormatters } from "@/hooks/use-formatters";
import { useMemberNames } from "@/hooks/use-members";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

/** The step bar, and who took the latest step, with their note. */
export function LifecycleProgress({ report }: { report: Report }) {
  const t = useTranslation();
  const styles = useStyles();
  const getMemberName = useMemberNames();
  const { formatDay } = useFormatters();
  const stepNumber = LIFECYCLE_STEPS.indexOf(report.status) + 1;
  const isRejected = report.status === "rejected";
  const latest = getHistory(report).at(-1);

  const captions = [
    !isRejected && t("common.step", { number: stepNumber, total: LIFECYCLE_STEPS.length }),
    latest &&
      `${t(`detail.history.${latest.action}`, { name: getMemberName(latest.byUserId) })}, ${formatDay(latest.at)}`,
  ];

  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.bar}>
        {LIFECYCLE_STEPS.map((status, index) => (
          <View
            key={status}
            style={[
              styles.step,
              index < stepNumber && styles.reached,
              isRejected && index === 0 && styles.rejected,
            ]}
          />
        ))}
      </View>
      <Text variant="meta" tone="textSecondary">
        {captions.filter(Boolean).join(" · ")}
      </Text>
      {latest?.note && <NoteQuote note={latest.note} isWarning={latest.action === "return"} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { gap: 6 },
  bar: { flexDirection: "row", gap: 4 },
  step: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
  rejected: { backgroundColor: colors.error },
}));
