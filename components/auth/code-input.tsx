import { StyleSheet, TextInput, View } from "react-native";

import { Text } from "@/components/ui/text";
import { RADII } from "@/constants/layout";
import { extractSignInCode } from "@/domain/account-forms";
import { RULES } from "@/generated/rules";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type CodeInputProps = { value: string; isInvalid: boolean; onChange: (code: string) => void };

/** One invisible input above six boxes, so that paste, autofill and screen readers just work. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps) {
  const t = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: RULES.limits.signInCodeLength }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.current,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("auth.code.label")}
        value={value}
        onChangeText={(text) => onChange(extractSignInCode(text))}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={useTheme().colorScheme}
        caretHidden
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: "row", gap: 8 },
  box: {
    flex: 1,
    height: 62,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  current: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS delivers no touches, and so no paste menu, to a view with an opacity of 0.
  input: { opacity: 0.02, color: "transparent" },
}));
