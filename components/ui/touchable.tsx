import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { useDevice } from "@/hooks/use-device";

export type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role, a pressed state and a disabled state. */
export function Touchable({ role = "button", style, disabled, onPress, ...props }: TouchableProps) {
  const { system } = useDevice();
  return (
    <Pressable
      role={role}
      onPress={(event) => {
        if (role === "radio" || role === "checkbox") system.playHaptic("selection");
        onPress?.(event);
      }}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
