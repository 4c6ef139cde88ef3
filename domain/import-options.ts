import { countCodePoints } from "@/domain/text-rules";
import type { Schemas } from "@/domain/types";
import { RULES } from "@/generated/rules";

export type ImportField = Schemas["ImportField"];
export type ImportAnalysis = Schemas["ImportAnalysis"];
export type ImportPreview = Schemas["ImportPreview"];
export type ImportOptions = Required<Schemas["ImportOptions"]>;
/** The fields whose source values are mapped to Berm's own. */
export type MappedField = keyof Schemas["ImportValueMaps"];
export type MappedValue = Schemas["ImportDefaults"][MappedField];

export const COORDINATE_FIELDS: ImportField[] = ["lat", "lng"];

export function createImportOptions(analysis: ImportAnalysis, defaultTitle: string): ImportOptions {
  return {
    sheetName: analysis.sheetName,
    columns: analysis.suggestedColumns,
    defaults: {
      title: defaultTitle,
      category: "road_maintenance",
      priority: "normal",
      status: "new",
    },
    values: {},
    projectId: null,
    isDayFirst: null,
    swapsCoordinates: null,
  };
}

/** Clears the answers too, since they were about the previous columns. */
export function assignColumn(
  options: ImportOptions,
  field: ImportField,
  columnIndex: number | null,
): ImportOptions {
  const columns = { ...options.columns };
  if (columnIndex === null) delete columns[field];
  else columns[field] = columnIndex;
  return { ...options, columns, isDayFirst: null, swapsCoordinates: null };
}

export function getColumn(
  analysis: ImportAnalysis,
  options: ImportOptions,
  field: ImportField,
): Schemas["SourceColumn"] | undefined {
  return analysis.columns.find((_, index) => index === options.columns[field]);
}

export function hasCoordinateColumns({ columns }: ImportOptions): boolean {
  return COORDINATE_FIELDS.every((field) => field in columns);
}

export function hasValidDefaultTitle({ defaults }: ImportOptions): boolean {
  const length = countCodePoints(defaults.title.trim());
  return length >= RULES.limits.titleMinLength && length <= RULES.limits.titleMaxLength;
}

/** Returns the user's choice or else the server's suggestion; null takes the default. */
export function getMappedValue(
  options: ImportOptions,
  field: MappedField,
  sourceValue: Schemas["SourceValue"],
): MappedValue | null {
  const choices = new Map<string, MappedValue>(Object.entries(options.values[field] ?? {}));
  return choices.get(sourceValue.text) ?? sourceValue[field];
}

export function mapValue(
  options: ImportOptions,
  field: MappedField,
  text: string,
  value: MappedValue,
): ImportOptions {
  const valueMap = { ...options.values[field], [text]: value };
  return { ...options, values: { ...options.values, [field]: valueMap } };
}

export function hasOpenQuestion(preview: ImportPreview, options: ImportOptions): boolean {
  return (
    (preview.dateOrderQuestion !== null && options.isDayFirst === null) ||
    (preview.coordinateOrderQuestion !== null && options.swapsCoordinates === null)
  );
}

/** The server previews an open question as if it were answered with yes. */
export function haveSamePreview(first: ImportOptions, second: ImportOptions): boolean {
  return (
    (first.isDayFirst ?? true) === (second.isDayFirst ?? true) &&
    (first.swapsCoordinates ?? true) === (second.swapsCoordinates ?? true)
  );
}
