import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ErrorBanner } from "@/components/ui/error-banner";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { LIGHT_COLORS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";
import { useDevice } from "@/hooks/use-device";
import { useLogoSource, useRemoveLogo, useUploadLogo } from "@/hooks/use-organisation";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

const LOGO_SIZE = 64;

export function LogoCard() {
  const t = useTranslation();
  const { photos, system } = useDevice();
  const { showSuccess, showError } = useToast();
  const source = useLogoSource();
  const upload = useUploadLogo();
  const removal = useRemoveLogo();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  async function pickLogo(): Promise<void> {
    const result = await photos.pick("gallery", 1);
    setIsPermissionDenied(result.status === "permission_denied");
    const image = result.status === "picked" ? result.images[0] : undefined;
    if (image) upload.mutate(image, { onSuccess: () => showSuccess(t("common.saved")) });
  }

  return (
    <Card>
      <View style={styles.row}>
        {source ? (
          <Image
            source={source}
            accessibilityLabel={t("organisation.logo.title")}
            contentFit="contain"
            style={styles.logo}
          />
        ) : (
          <IconTile icon="image-outline" tint="slate" size={LOGO_SIZE} />
        )}
        <View style={styles.fill}>
          <Text variant="rowTitle">{t("organisation.logo.title")}</Text>
          <Text variant="meta" tone="textSecondary">
            {t("organisation.logo.hint")}
          </Text>
        </View>
      </View>
      <ErrorBanner error={upload.error} />
      {isPermissionDenied && (
        <Banner
          icon="lock-closed-outline"
          message={t("organisation.logo.permissionDenied")}
          onPress={system.openSettings}
        />
      )}
      <View style={styles.row}>
        <Button
          label={t(source ? "organisation.logo.replace" : "organisation.logo.choose")}
          variant="secondary"
          isCompact
          isLoading={upload.isPending}
          onPress={() => void pickLogo().catch(showError)}
          style={styles.fill}
        />
        {source && (
          <IconButton
            icon="trash-outline"
            tone="error"
            label={t("organisation.logo.remove")}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t("organisation.logo.remove")}
          description={t("organisation.logo.removeConsequence")}
          confirmLabel={t("organisation.logo.removeConfirm")}
          isLoading={removal.isPending}
          onConfirm={() => removal.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorBanner error={removal.error} />
        </ConfirmSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.list },
  fill: { flex: 1 },
  // The server flattens a logo onto white.
  logo: {
    width: LOGO_SIZE * 1.5,
    height: LOGO_SIZE,
    borderRadius: RADII.button,
    backgroundColor: LIGHT_COLORS.card,
  },
});
