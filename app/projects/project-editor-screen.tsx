import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { type DefaultValues, useForm } from "react-hook-form";

import { hasErrorCode } from "@/api/api-error";
import type { MemberScreenProps } from "@/app/navigation/routes";
import { ProjectFormFields } from "@/components/projects/project-form-fields";
import { ProjectStatusField } from "@/components/projects/project-status-field";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { ErrorBanner } from "@/components/ui/error-banner";
import { StackHeader } from "@/components/ui/header";
import { ScrollScreen } from "@/components/ui/screen";
import { createProjectSchema, type ProjectFields } from "@/domain/project";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSaveProject } from "@/hooks/use-project-mutations";
import { useProjects } from "@/hooks/use-projects";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

const NEW_PROJECT: DefaultValues<ProjectFields> = {
  name: "",
  code: "",
  status: "active",
  startDate: null,
  endDate: null,
};

export function ProjectEditorScreen({ navigation, route }: MemberScreenProps<"ProjectEditor">) {
  const t = useTranslation();
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  const projects = useProjects().data;
  // Kept as it was opened, so that a live update is not mistaken for the user's own change.
  const [original] = useState(projects?.find(({ id }) => id === route.params?.projectId));
  const { mutate, data: savedProject, error, isPending } = useSaveProject(original);
  const { control, formState, handleSubmit, setError } = useForm<ProjectFields>({
    resolver: zodResolver(createProjectSchema(t)),
    defaultValues: original ?? NEW_PROJECT,
  });

  // In an effect, because `DiscardGuard` is lifted only by the render that follows the save.
  useEffect(() => {
    if (savedProject) navigation.popTo("ProjectDetail", { projectId: savedProject.id });
  }, [navigation, savedProject]);

  function saveProject(fields: ProjectFields): void {
    mutate(fields, {
      onSuccess: () => showSuccess(t("projects.editor.saved")),
      onError(saveError) {
        if (!hasErrorCode(saveError, "project_code_taken")) return;
        setError("code", { message: t("errors.project_code_taken") }, { shouldFocus: true });
      },
    });
  }

  const footer = (
    <>
      {!hasErrorCode(error, "project_code_taken") && <ErrorBanner error={error} />}
      <Button
        label={t(original ? "common.save" : "projects.editor.create")}
        isLoading={isPending}
        onPress={handleSubmit(saveProject)}
      />
    </>
  );
  return (
    <ScrollScreen
      header={
        <StackHeader isModal title={t(original ? "projects.detail.edit" : "projects.create")} />
      }
      footer={footer}
    >
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("projects.editor.offline")} />}
      {original && <ProjectStatusField control={control} project={original} />}
      <ProjectFormFields control={control} />
      <DiscardGuard hasUnsavedInput={formState.isDirty && !savedProject} />
    </ScrollScreen>
  );
}
