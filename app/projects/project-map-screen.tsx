import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MemberScreenProps } from "@/app/navigation/routes";
import { ReportsMap } from "@/components/map/reports-map";
import { StackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useProjectNames } from "@/hooks/use-projects";

export function ProjectMapScreen({ route }: MemberScreenProps<"ProjectMap">) {
  const { projectId } = route.params;
  const getProjectName = useProjectNames();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <StackHeader title={getProjectName(projectId)} />
      <ReportsMap filter={{ projectIds: [projectId] }} bottomInset={bottom} />
    </Screen>
  );
}
