import { useController } from "react-hook-form";

import { ChoiceGrid } from "@/components/editor/choice-grid";
import { CATEGORY_ICONS } from "@/components/reports/report-appearance";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII } from "@/constants/layout";
import { RULES } from "@/generated/rules";
import type { ReportForm } from "@/hooks/use-report-form";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

export function CategoryField({ form }: { form: ReportForm }) {
  const t = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name: "category" });

  return (
    <ChoiceGrid label={t("common.field.category")} error={fieldState.error?.message}>
      {RULES.categories.map((category) => {
        const isSelected = category === field.value;
        const color = isSelected ? colors.onPrimaryTint : colors.text;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-label={t(`editor.shortCategory.${category}`)}
            aria-checked={isSelected}
            onPress={() => field.onChange(category)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Icon name={CATEGORY_ICONS[category]} size={22} color={color} />
            <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
              {t(`editor.shortCategory.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </ChoiceGrid>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: 62,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  label: { fontSize: 13, letterSpacing: -0.2 },
}));
