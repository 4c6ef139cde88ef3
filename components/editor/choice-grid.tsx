import chunk from "lodash/chunk";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Field, type FieldProps } from "@/components/ui/field";

/** The window width, at the default font scale, that four labels need side by side. */
const FOUR_COLUMN_MIN_WIDTH = 360;

/** Radio buttons in four columns, or in two on a narrow phone or with large text. */
export function ChoiceGrid({ children, ...fieldProps }: FieldProps & { children: ReactElement[] }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= FOUR_COLUMN_MIN_WIDTH ? 4 : 2;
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
