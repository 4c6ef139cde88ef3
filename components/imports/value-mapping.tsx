import { useState } from "react";

import { ListGroup, ListRow } from "@/components/ui/list-group";
import type { Option } from "@/components/ui/option-list";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SelectField } from "@/components/ui/select-field";
import { Text } from "@/components/ui/text";
import {
  getColumn,
  getMappedValue,
  type ImportOptions,
  type MappedField,
  type MappedValue,
  mapValue,
} from "@/domain/import-options";
import type { ImportDraft } from "@/hooks/use-import";
import { useTranslation } from "@/hooks/use-translation";

type ValueMappingProps = {
  field: MappedField;
  choices: Option<MappedValue>[];
  draft: ImportDraft;
  onChange: (options: ImportOptions) => void;
};

type Selection = {
  title: string;
  value: MappedValue;
  apply: (value: MappedValue) => ImportOptions;
};

/** One field's default, and what each value in its column becomes. */
export function ValueMapping({ field, choices, draft, onChange }: ValueMappingProps) {
  const t = useTranslation();
  const [selection, setSelection] = useState<Selection | null>(null);
  const { analysis, options } = draft;
  const column = getColumn(analysis, options, field);

  function renderRow(row: Selection, description: string, isRecognised = true) {
    const choice = choices.find(({ value }) => value === row.value);
    return (
      <ListRow
        key={`${row.title} ${description}`}
        icon={isRecognised ? choice?.icon : "help"}
        tint={isRecognised ? choice?.tint : "amber"}
        title={row.title}
        description={`→ ${choice?.label} · ${description}`}
        onPress={() => setSelection(row)}
      />
    );
  }

  const defaultRow: Selection = {
    title: t("imports.values.otherRows"),
    value: options.defaults[field],
    apply: (value) => ({ ...options, defaults: { ...options.defaults, [field]: value } }),
  };

  if (!column) {
    return (
      <SelectField
        label={t(`imports.field.${field}`)}
        hint={t("imports.values.noColumn")}
        options={choices}
        value={defaultRow.value}
        onChange={(value) => onChange(defaultRow.apply(value))}
      />
    );
  }

  const unlistedCount = column.distinctCount - column.values.length;
  return (
    <>
      <ListGroup title={t(`imports.field.${field}`)}>
        {column.values.map((sourceValue) => {
          const { text, rowCount: count } = sourceValue;
          const mappedValue = getMappedValue(options, field, sourceValue);
          const row: Selection = {
            title: text,
            value: mappedValue ?? defaultRow.value,
            apply: (value) => mapValue(options, field, text, value),
          };
          const rowCount = t("imports.rowCount", { count });
          const note = mappedValue ? "" : ` · ${t("imports.values.unrecognised")}`;
          return renderRow(row, rowCount + note, mappedValue !== null);
        })}
        {renderRow(defaultRow, t("imports.values.default"))}
      </ListGroup>
      {unlistedCount > 0 && (
        <Text variant="detail" tone="textSecondary">
          {t("imports.values.unlisted", { count: unlistedCount })}
        </Text>
      )}
      {selection && (
        <OptionSheet
          title={selection.title}
          options={choices}
          value={selection.value}
          onSelect={(value) => onChange(selection.apply(value))}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
