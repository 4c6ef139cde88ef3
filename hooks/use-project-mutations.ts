import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { createProject, type Project, setProjectMembers, updateProject } from "@/api/projects";
import { getChangedProjectFields, type ProjectFields } from "@/domain/project";
import { useMemberSession } from "@/hooks/use-member-session";

/** Puts the saved project in the cached list at once; the refetch then restores the order. */
function useProjectMutation<Input>(
  mutationFn: (input: Input) => Promise<Project>,
): UseMutationResult<Project, Error, Input> {
  const { queryClient } = useMemberSession();
  return useMutation({
    mutationFn,
    onSuccess(saved) {
      queryClient.setQueryData<Project[]>(["projects"], (projects = []) =>
        projects.some(({ id }) => id === saved.id)
          ? projects.map((project) => (project.id === saved.id ? saved : project))
          : [...projects, saved],
      );
      void queryClient.invalidateQueries({ queryKey: ["projects"] });
      void queryClient.invalidateQueries({ queryKey: ["dashboard"] });
    },
  });
}

/** Creates a project, or sends the fields that differ from `original`. */
export function useSaveProject(original: Project | undefined) {
  const { api } = useMemberSession();
  return useProjectMutation((fields: ProjectFields) =>
    original
      ? updateProject(api, original.id, getChangedProjectFields(original, fields))
      : createProject(api, fields),
  );
}

export function useSetProjectMembers(projectId: string) {
  const { api } = useMemberSession();
  return useProjectMutation((memberIds: string[]) => setProjectMembers(api, projectId, memberIds));
}
