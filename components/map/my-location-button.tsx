import { ActivityIndicator } from "react-native";

import { LocationFailureSheet } from "@/components/map/location-failure-sheet";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { FLOATING_SHADOW, RADII, TOUCH_TARGET } from "@/constants/layout";
import type { LocationFix } from "@/device/location";
import { useLocationRequest } from "@/hooks/use-location";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

export function MyLocationButton({ onFix }: { onFix: (fix: LocationFix) => void }) {
  const t = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { requestFix, isLocating, failure, clearFailure } = useLocationRequest();
  const locateUser = () => requestFix(onFix);

  return (
    <>
      <Touchable
        aria-label={t("map.myLocation")}
        aria-busy={isLocating}
        onPress={locateUser}
        style={styles.button}
      >
        {isLocating ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="locate-outline" size={22} />
        )}
      </Touchable>
      {failure && (
        <LocationFailureSheet failure={failure} onRetry={locateUser} onClose={clearFailure} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));
