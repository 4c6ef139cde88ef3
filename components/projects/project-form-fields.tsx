import { type Control, Controller } from "react-hook-form";

import { useReportOptions } from "@/components/reports/use-report-options";
import { DateField } from "@/components/ui/date-field";
import { FormTextField } from "@/components/ui/form-text-field";
import { SelectField } from "@/components/ui/select-field";
import type { ProjectFields } from "@/domain/project";
import { useTranslation } from "@/hooks/use-translation";

const DATE_FIELDS = ["startDate", "endDate"] as const;

export function ProjectFormFields({ control }: { control: Control<ProjectFields> }) {
  const t = useTranslation();
  const { categories } = useReportOptions();
  return (
    <>
      <FormTextField control={control} name="name" label={t("projects.editor.name")} />
      <FormTextField
        control={control}
        name="code"
        label={t("projects.editor.code")}
        hint={t("projects.editor.codeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="category"
        render={({ field: { value, onChange }, fieldState }) => (
          <SelectField
            label={t("common.field.category")}
            placeholder={t("projects.editor.chooseCategory")}
            error={fieldState.error?.message}
            options={categories}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {DATE_FIELDS.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={{ deps: "endDate" }}
          render={({ field: { value, onChange }, fieldState }) => (
            <DateField
              label={t(`projects.editor.${name}`)}
              error={fieldState.error?.message}
              value={value}
              onChange={onChange}
            />
          )}
        />
      ))}
    </>
  );
}
