import { useController } from "react-hook-form";

import { ChoiceGrid } from "@/components/editor/choice-grid";
import { PRIORITY_ICONS } from "@/components/reports/report-appearance";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { INK, PRIORITY_FILLS } from "@/constants/colors";
import { RADII, TOUCH_TARGET } from "@/constants/layout";
import { RULES } from "@/generated/rules";
import type { ReportForm } from "@/hooks/use-report-form";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

export function PriorityField({ form }: { form: ReportForm }) {
  const t = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { field } = useController({ control: form.control, name: "priority" });

  return (
    <ChoiceGrid label={t("common.field.priority")}>
      {RULES.priorities.map((priority) => {
        const isSelected = priority === field.value;
        const fill = PRIORITY_FILLS[priority];
        const color = isSelected ? INK.text : colors.text;
        return (
          <Touchable
            key={priority}
            role="radio"
            aria-label={t(`common.priority.${priority}`)}
            aria-checked={isSelected}
            onPress={() => field.onChange(priority)}
            style={[styles.choice, isSelected && { backgroundColor: fill, borderColor: fill }]}
          >
            <Icon name={PRIORITY_ICONS[priority]} size={14} color={color} />
            <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
              {t(`common.priority.${priority}`)}
            </Text>
          </Touchable>
        );
      })}
    </ChoiceGrid>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choice: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1, letterSpacing: -0.2 },
}));
