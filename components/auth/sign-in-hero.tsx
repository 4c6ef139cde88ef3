import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui/text";
import { INK } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useTranslation } from "@/hooks/use-translation";

// The hero takes what the form below it leaves, so both buttons show on a small phone.
const FORM_HEIGHT = 430;
const MAX_HEIGHT = 420;
const MIN_HEIGHT_FOR_ROAD = 300;
const DASH_COUNT = 60;

function Road() {
  return (
    <View aria-hidden style={styles.road}>
      {Array.from({ length: DASH_COUNT }, (_, index) => (
        <View key={index} style={styles.dash} />
      ))}
    </View>
  );
}

export function SignInHero() {
  const t = useTranslation();
  const { top } = useSafeAreaInsets();
  const minHeight = Math.min(MAX_HEIGHT, useWindowDimensions().height - FORM_HEIGHT);
  return (
    <View style={[styles.hero, { minHeight, paddingTop: top + SPACING.screen }]}>
      {minHeight >= MIN_HEIGHT_FOR_ROAD && <Road />}
      <View style={styles.brand}>
        <Image accessibilityLabel="" source={require("@/assets/icon.png")} style={styles.logo} />
        <Text variant="title" color={INK.text} allowFontScaling={false} style={styles.name}>
          Berm
        </Text>
      </View>
      <Text color={INK.textSecondary}>{t("auth.tagline")}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: "flex-end",
    gap: 12,
    padding: SPACING.screen,
    overflow: "hidden",
    backgroundColor: INK.background,
  },
  road: {
    position: "absolute",
    left: -40,
    right: -40,
    bottom: 212,
    height: 96,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    backgroundColor: INK.band,
    transform: [{ rotate: "-12deg" }],
  },
  dash: { width: 12, height: 3, backgroundColor: INK.roadMarking },
  brand: { flexDirection: "row", alignItems: "center", gap: 14 },
  logo: { width: 56, height: 56, borderRadius: 14 },
  name: { fontSize: 40, lineHeight: 48, letterSpacing: -1.4 },
});
