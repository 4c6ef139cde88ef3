import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/icon";
import { TextInput } from "@/components/ui/text-input";
import { Touchable } from "@/components/ui/touchable";
import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useTranslation } from "@/hooks/use-translation";

type SearchFieldProps = { placeholder: string; value: string; onChange: (text: string) => void };

export function SearchField({ placeholder, value, onChange }: SearchFieldProps) {
  const t = useTranslation();
  const clearButton = (
    <Touchable
      aria-label={t("common.clearSearch")}
      onPress={() => onChange("")}
      style={styles.clear}
    >
      <Icon name="close-circle" tone="textSecondary" />
    </Touchable>
  );
  return (
    <TextInput
      icon="search"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value !== "" && clearButton}
    />
  );
}

const styles = StyleSheet.create({
  clear: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginRight: -SPACING.card,
    alignItems: "center",
    justifyContent: "center",
  },
});
