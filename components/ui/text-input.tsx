import { type ReactNode, type Ref, useState } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
  View,
} from "react-native";

import { useInputBoxStyles } from "@/components/ui/field";
import { Icon, type IconName } from "@/components/ui/icon";
import { FONTS } from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";

export type TextInputProps = NativeTextInputProps & {
  ref?: Ref<NativeTextInput>;
  icon?: IconName;
  isInvalid?: boolean;
  trailing?: ReactNode;
};

/** The bare input. Forms use `TextField`, which adds the label and the error. */
export function TextInput({ icon, isInvalid, trailing, style, ...props }: TextInputProps) {
  const boxStyles = useInputBoxStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
      {icon && <Icon name={icon} tone="textSecondary" />}
      <NativeTextInput
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: 13,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The surrounding box shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: "top" },
});
