import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { DARK_COLORS, INK } from "@/constants/colors";
import { RADII, TOUCH_TARGET } from "@/constants/layout";

type GalleryButtonProps = {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
};

/** An icon button for the gallery, which is dark in both colour schemes. */
export function GalleryButton({ icon, label, isDisabled, onPress }: GalleryButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={22} color={INK.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
    backgroundColor: DARK_COLORS.inset,
  },
});
