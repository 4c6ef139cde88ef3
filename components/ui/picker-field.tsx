import { Keyboard, StyleSheet } from "react-native";

import { Field, type FieldProps, useInputBoxStyles } from "@/components/ui/field";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

type PickerFieldProps = FieldProps & {
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
};

/** A field that shows its value and opens a picker. */
export function PickerField({ valueLabel, placeholder = "", icon, ...props }: PickerFieldProps) {
  const boxStyles = useInputBoxStyles();
  const shownText = valueLabel ?? placeholder;
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <Touchable
        aria-label={`${props.label}: ${shownText}`}
        onPress={() => {
          Keyboard.dismiss();
          props.onPress();
        }}
        style={[boxStyles.box, Boolean(props.error) && boxStyles.invalid]}
      >
        {icon && <Icon name={icon} tone="textSecondary" />}
        <Text tone={valueLabel ? "text" : "textSecondary"} numberOfLines={2} style={styles.value}>
          {shownText}
        </Text>
        <Icon name="chevron-down" size={18} tone="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
