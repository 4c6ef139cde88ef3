import { Children, type ReactNode } from "react";
import { Switch, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { INK, type TintName } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";
import { useHasLargeFont } from "@/hooks/use-has-large-font";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

/** Rows in one card, with dividers. Each direct child is a row. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="overline" tone="textSecondary">
          {title}
        </Text>
      )}
      <View style={styles.group}>
        {Children.map(rows, (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </View>
    </View>
  );
}

type ListRowProps = {
  title: string;
  description?: string;
  value?: string;
  icon?: IconName;
  tint?: TintName;
  leading?: ReactNode;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  role?: "button" | "radio" | "checkbox";
  isChecked?: boolean;
  onPress?: () => void;
};

export function ListRow({ icon, onPress, isDestructive, role = "button", ...props }: ListRowProps) {
  const styles = useStyles();
  const hasLargeFont = useHasLargeFont();
  const chevron = onPress && !isDestructive && (
    <Icon name="chevron-forward" size={18} tone="textSecondary" />
  );
  const content = (
    <>
      {props.leading ??
        (icon && <IconTile icon={icon} tint={isDestructive ? "red" : props.tint} />)}
      <View style={styles.texts}>
        <Text variant="rowTitle" tone={isDestructive ? "error" : "text"}>
          {props.title}
        </Text>
        {props.description && (
          <Text variant="meta" tone="textSecondary">
            {props.description}
          </Text>
        )}
        {props.value && hasLargeFont && (
          <Text variant="detail" tone="textSecondary">
            {props.value}
          </Text>
        )}
      </View>
      {props.value && !hasLargeFont && (
        <Text variant="detail" tone="textSecondary" numberOfLines={2} style={styles.value}>
          {props.value}
        </Text>
      )}
      {props.trailing === undefined ? chevron : props.trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-checked={props.isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

// react-native-web reads the second, and otherwise draws a teal thumb.
const THUMB_COLORS = { thumbColor: INK.text, activeThumbColor: INK.text };

type SwitchRowProps = Pick<ListRowProps, "title" | "description" | "icon" | "tint"> & {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, isDisabled, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={isOn}
      disabled={isDisabled}
      onValueChange={onChange}
      hitSlop={12}
      {...THUMB_COLORS}
      trackColor={{ false: colors.inputBorder, true: colors.primary }}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.inline },
  group: {
    overflow: "hidden",
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.list,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: "42%", textAlign: "right" },
}));
