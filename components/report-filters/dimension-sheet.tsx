import type { FilterDimension } from "@/components/report-filters/use-filter-dimensions";
import { MultiOptionSheet } from "@/components/ui/option-sheet";

type DimensionSheetProps = { dimension: FilterDimension; onClose: () => void };

export function DimensionSheet({ dimension, onClose }: DimensionSheetProps) {
  const { label, options, values, onChange } = dimension;
  return (
    <MultiOptionSheet
      title={label}
      options={options}
      values={values}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
