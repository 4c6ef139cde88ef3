import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { useSession } from "@/hooks/use-session";

/** The header of a first screen after sign-in, which has nowhere to go back to. */
export function OnboardingHeader({ title }: { title: string }) {
  const email = useSession((state) => state.signIn?.me.email);
  return (
    <View style={styles.header}>
      <Text variant="metaStrong" tone="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {email}
      </Text>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACING.screen, paddingBottom: 12 } });
