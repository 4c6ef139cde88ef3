import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";

import { DuplicateCard } from "@/components/editor/duplicate-card";
import { formatReportNumber } from "@/components/reports/report-labels";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import type { ReportFormValues } from "@/domain/report-form";
import { useFormatters } from "@/hooks/use-formatters";
import type { ReportForm } from "@/hooks/use-report-form";
import { usePossibleDuplicates } from "@/hooks/use-report-map";
import { useTranslation } from "@/hooks/use-translation";

const MAX_SHOWN_COUNT = 10;

type DuplicateWarningProps = {
  form: ReportForm;
  /** `label` is the report's number, as shown. */
  onAdd: (clientId: string, label: string) => void;
};

export function DuplicateWarning({ form, onAdd }: DuplicateWarningProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const [category, location] = useWatch({ control: form.control, name: ["category", "location"] });
  const duplicates = usePossibleDuplicates(category, location);
  /** The form's content while the sheet is open. */
  const [comparedValues, setComparedValues] = useState<ReportFormValues | null>(null);
  const [nearest] = duplicates;
  if (!nearest) return null;

  const closeSheet = () => setComparedValues(null);

  return (
    <>
      <Banner
        icon="copy-outline"
        message={t("editor.duplicates.warning", {
          count: duplicates.length,
          report: formatReportNumber(t, nearest.number),
          distance: formatDistance(nearest.distanceM),
        })}
        onPress={() => {
          Keyboard.dismiss();
          setComparedValues(form.getValues());
        }}
        style={styles.banner}
      />
      {comparedValues && (
        <Sheet
          title={t("editor.duplicates.title")}
          description={t("editor.duplicates.description")}
          onClose={closeSheet}
          footer={
            <Button
              label={t("editor.duplicates.different")}
              variant="secondary"
              onPress={closeSheet}
            />
          }
        >
          {duplicates.slice(0, MAX_SHOWN_COUNT).map((duplicate) => (
            <DuplicateCard
              key={duplicate.clientId}
              duplicate={duplicate}
              values={comparedValues}
              onView={() => {
                closeSheet();
                navigation.navigate("ReportDetail", { clientId: duplicate.clientId });
              }}
              onAdd={() => {
                closeSheet();
                onAdd(duplicate.clientId, formatReportNumber(t, duplicate.number));
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: 1, borderRadius: 0 } });
