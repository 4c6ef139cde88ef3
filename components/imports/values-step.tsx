import { ValueMapping } from "@/components/imports/value-mapping";
import { useReportOptions } from "@/components/reports/use-report-options";
import { SelectField } from "@/components/ui/select-field";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { hasValidDefaultTitle, type ImportOptions } from "@/domain/import-options";
import { RULES } from "@/generated/rules";
import type { ImportDraft } from "@/hooks/use-import";
import { useTranslation } from "@/hooks/use-translation";

type ValuesStepProps = { draft: ImportDraft; onChange: (options: ImportOptions) => void };

export function ValuesStep({ draft, onChange }: ValuesStepProps) {
  const t = useTranslation();
  const { categories, priorities, statuses, selectableProjects } = useReportOptions();
  const { options } = draft;
  const { titleMinLength: minimum, titleMaxLength: maximum } = RULES.limits;
  const titleError = t("imports.values.titleLength", { minimum, maximum });
  return (
    <>
      <Text tone="textSecondary">{t("imports.values.description")}</Text>
      <SelectField
        label={t("imports.values.project")}
        options={selectableProjects}
        value={options.projectId}
        onChange={(projectId) => onChange({ ...options, projectId })}
      />
      <TextField
        label={t("imports.values.titleLabel")}
        value={options.defaults.title}
        error={hasValidDefaultTitle(options) ? undefined : titleError}
        onChangeText={(title) => onChange({ ...options, defaults: { ...options.defaults, title } })}
      />
      <ValueMapping field="category" choices={categories} draft={draft} onChange={onChange} />
      <ValueMapping field="priority" choices={priorities} draft={draft} onChange={onChange} />
      <ValueMapping field="status" choices={statuses} draft={draft} onChange={onChange} />
    </>
  );
}
