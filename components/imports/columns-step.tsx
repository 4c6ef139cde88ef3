import { ListGroup, ListRow } from "@/components/ui/list-group";
import type { Option } from "@/components/ui/option-list";
import { SelectField } from "@/components/ui/select-field";
import { Text } from "@/components/ui/text";
import {
  assignColumn,
  COORDINATE_FIELDS,
  getColumn,
  type ImportField,
  type ImportOptions,
} from "@/domain/import-options";
import type { Schemas } from "@/domain/types";
import type { ImportDraft } from "@/hooks/use-import";
import { useTranslation } from "@/hooks/use-translation";

const FIELDS: ImportField[] = [
  ...COORDINATE_FIELDS,
  "title",
  "description",
  "reference",
  "category",
  "priority",
  "status",
  "createdAt",
  "dueDate",
  "completedAt",
];
const EXAMPLE_LENGTH = 40;

type ColumnsStepProps = {
  draft: ImportDraft;
  onChange: (options: ImportOptions) => void;
  onSelectSheet: (sheetName: string) => void;
};

export function ColumnsStep({ draft, onChange, onSelectSheet }: ColumnsStepProps) {
  const t = useTranslation();
  const { file, analysis, options } = draft;

  function describeColumn(column: Schemas["SourceColumn"]): string {
    const text = column.values[0]?.text.replace(/\s+/g, " ");
    if (!text) return t("imports.columns.emptyColumn");
    const example = text.length > EXAMPLE_LENGTH ? `${text.slice(0, EXAMPLE_LENGTH)}…` : text;
    return t("imports.columns.example", { example });
  }

  const columnOptions: Option<number | null>[] = analysis.columns.map((column, index) => ({
    value: index,
    label: column.header || t("imports.columns.unnamed", { number: index + 1 }),
    description: describeColumn(column),
  }));
  const count = analysis.rowCount;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="document-attach-outline"
          title={file.name}
          description={t("imports.rowCount", { count })}
        />
      </ListGroup>
      {analysis.sheetNames.length > 1 && (
        <SelectField
          label={t("imports.columns.sheet")}
          options={analysis.sheetNames.map((name) => ({ value: name, label: name }))}
          value={analysis.sheetName ?? undefined}
          onChange={onSelectSheet}
        />
      )}
      <Text tone="textSecondary">{t("imports.columns.description")}</Text>
      {FIELDS.map((field) => {
        const column = getColumn(analysis, options, field);
        const isRequired = COORDINATE_FIELDS.includes(field);
        const noColumn = { value: null, label: t("imports.columns.none") };
        return (
          <SelectField
            key={field}
            label={t(`imports.field.${field}`)}
            options={isRequired ? columnOptions : [noColumn, ...columnOptions]}
            value={options.columns[field] ?? (isRequired ? undefined : null)}
            placeholder={t("imports.columns.choose")}
            hint={column && describeColumn(column)}
            error={isRequired && !column ? t("imports.columns.required") : undefined}
            onChange={(columnIndex) => onChange(assignColumn(options, field, columnIndex))}
          />
        );
      })}
    </>
  );
}
