import chunk from "lodash/chunk";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Field, type FieldProps } from "@/components/ui/field";
import { useIsNarrow } from "@/hooks/use-is-narrow";

/** Radio buttons in four columns, or in two on a narrow phone or with large text. */
export function ChoiceGrid({ children, ...fieldProps }: FieldProps & { children: ReactElement[] }) {
  const columnCount = useIsNarrow() ? 2 : 4;
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.grid}>
        {chunk(children, columnCount).map((choices, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {choices}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ grid: { gap: 6 }, row: { flexDirection: "row", gap: 6 } });
