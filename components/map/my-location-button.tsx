import { StyleSheet } from "react-native";

import { LocationFailureSheet } from "@/components/map/location-failure-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { FLOATING_SHADOW } from "@/constants/layout";
import type { LocationFix } from "@/device/location";
import { useLocationRequest } from "@/hooks/use-location";
import { useTranslation } from "@/hooks/use-translation";

export function MyLocationButton({ onFix }: { onFix: (fix: LocationFix) => void }) {
  const t = useTranslation();
  const { requestFix, isLocating, failure, clearFailure } = useLocationRequest();
  const locateUser = () => requestFix(onFix);

  return (
    <>
      <IconButton
        icon="locate-outline"
        label={t("map.myLocation")}
        isLoading={isLocating}
        onPress={locateUser}
        style={styles.button}
      />
      {failure && (
        <LocationFailureSheet failure={failure} onRetry={locateUser} onClose={clearFailure} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { boxShadow: FLOATING_SHADOW } });
