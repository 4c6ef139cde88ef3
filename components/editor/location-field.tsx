import { type ReactNode, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { MissingLocation } from "@/components/editor/missing-location";
import { PinPreview } from "@/components/editor/pin-preview";
import { LocationPicker } from "@/components/map/location-picker";
import { Banner } from "@/components/ui/banner";
import { Field } from "@/components/ui/field";
import { RADII } from "@/constants/layout";
import { isInaccurate } from "@/domain/gps-pin";
import type { PinLocation } from "@/domain/report-form";
import { useGpsPin } from "@/hooks/use-gps-pin";
import type { ReportForm } from "@/hooks/use-report-form";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

/** `children` stand in the card, below the map. */
export function LocationField({ form, children }: { form: ReportForm; children: ReactNode }) {
  const t = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name: "location" });
  const priority = useWatch({ control: form.control, name: "priority" });
  const location = field.value;
  const gps = useGpsPin(location === null, field.onChange);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function placePin(pin: PinLocation): void {
    gps.stopTracking();
    field.onChange(pin);
  }

  return (
    <Field label={t("common.field.location")} error={fieldState.error?.message}>
      <View style={[styles.card, fieldState.invalid && styles.invalid]}>
        {location ? (
          <PinPreview location={location} priority={priority} onPress={openPicker} />
        ) : (
          <MissingLocation failure={gps.failure} onPick={openPicker} />
        )}
        {location && isInaccurate(location) && (
          <Banner
            icon="warning-outline"
            message={t("editor.location.inaccurate")}
            style={styles.warning}
          />
        )}
        {children}
      </View>
      {isPickerOpen && (
        <LocationPicker
          initialLocation={location}
          priority={priority}
          onConfirm={placePin}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  warning: { borderRadius: 0 },
}));
