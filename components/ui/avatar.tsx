import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import type { TintName } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import { useTheme } from "@/hooks/use-theme";

const AVATAR_TINTS: TintName[] = ["blue", "violet", "emerald", "cyan", "amber"];

/** The first letters of the first and the last word: "Sanne de Vries" gives "SV". */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? "");
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join("")).toUpperCase();
}

function selectTint(name: string): TintName {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TINTS[checksum % AVATAR_TINTS.length] ?? "slate";
}

type AvatarProps = {
  name: string;
  size?: number;
  /** Replaces the initials, as in "+3". */
  label?: string;
};

export function Avatar({ name, size = 32, label = getInitials(name) }: AvatarProps) {
  const { text, background } = useTheme().colors.tints[selectTint(name)];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}
    >
      <Text variant={size >= 52 ? "heading" : "metaStrong"} color={text} allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
