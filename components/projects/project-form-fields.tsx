import { type Control, Controller } from "react-hook-form";

import { useReportOptions } from "@/components/reports/use-report-options";
import { DateField } from "@/components/ui/date-field";
import { SelectField } from "@/components/ui/select-field";
import { TextField } from "@/components/ui/text-field";
import type { ProjectFields } from "@/domain/project";
import { useTranslation } from "@/hooks/use-translation";

const DATE_FIELDS = ["startDate", "endDate"] as const;

export function ProjectFormFields({ control }: { control: Control<ProjectFields> }) {
  const t = useTranslation();
  const { categories } = useReportOptions();
  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t("projects.editor.name")}
            error={fieldState.error?.message}
            value={value}
            onChangeText={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="code"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t("projects.editor.code")}
            hint={t("projects.editor.codeHint")}
            error={fieldState.error?.message}
            value={value}
            onChangeText={onChange}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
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
