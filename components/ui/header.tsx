import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type HeaderProps = {
  title: string;
  /** Shows a spinner while cached data is being refreshed. */
  isBusy?: boolean;
  /** Icon buttons on the right. */
  children?: ReactNode;
};

function BusyIndicator() {
  const t = useTranslation();
  return <ActivityIndicator aria-label={t("common.loading")} color={useTheme().colors.primary} />;
}

export function TabHeader({ title, isBusy, children }: HeaderProps) {
  const { organisation } = useCurrentMember();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="overline" tone="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {organisation.name}
        </Text>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
      </View>
      {isBusy && <BusyIndicator />}
      {children}
    </View>
  );
}

type StackHeaderProps = HeaderProps & {
  /** A cross instead of the back arrow, for a form. */
  isModal?: boolean;
  /** Replaces going back in the stack. */
  onBack?: () => void;
};

export function StackHeader({ title, isBusy, isModal, onBack, children }: StackHeaderProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? "close" : "chevron-back"}
        label={t(isModal ? "common.close" : "common.back")}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Text
        role="heading"
        variant="subtitle"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      {isBusy && <BusyIndicator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.inline,
    paddingHorizontal: SPACING.screen,
    paddingTop: 12,
    paddingBottom: 12,
  },
  titles: { flex: 1 },
  stackTitle: { flex: 1, minWidth: 0, marginLeft: 4, fontSize: 20, lineHeight: 24 },
});
