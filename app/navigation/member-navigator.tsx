import { createStackNavigator } from "@react-navigation/stack";

import { ExportsScreen } from "@/app/exports/exports-screen";
import { ImportScreen } from "@/app/imports/import-screen";
import { InboxScreen } from "@/app/inbox/inbox-screen";
import type { MemberRoutes } from "@/app/navigation/routes";
import { TabNavigator } from "@/app/navigation/tab-navigator";
import { useRoleChangeNotice } from "@/app/navigation/use-role-change-notice";
import { useStackOptions } from "@/app/navigation/use-stack-options";
import { WeekPlanScreen } from "@/app/plan/week-plan-screen";
import { ProjectDetailScreen } from "@/app/projects/project-detail-screen";
import { ProjectEditorScreen } from "@/app/projects/project-editor-screen";
import { ProjectMapScreen } from "@/app/projects/project-map-screen";
import { ProjectsMapScreen } from "@/app/projects/projects-map-screen";
import { ReportDetailScreen } from "@/app/reports/report-detail-screen";
import { ReportEditorScreen } from "@/app/reports/report-editor-screen";
import { ReportListScreen } from "@/app/reports/report-list-screen";
import { AccountSettingsScreen } from "@/app/settings/account-settings-screen";
import { OrganisationSettingsScreen } from "@/app/settings/organisation-settings-screen";
import { PasskeysScreen } from "@/app/settings/passkeys-screen";
import { InviteMemberScreen } from "@/app/team/invite-member-screen";
import { MemberProfileScreen } from "@/app/team/member-profile-screen";
import { TeamScreen } from "@/app/team/team-screen";
import { hasPermission } from "@/domain/permissions";
import type { Permission } from "@/domain/types";
import { useCurrentMember } from "@/hooks/use-current-member";

const Stack = createStackNavigator<MemberRoutes>();

/** A screen exists only while the role permits it, so a role change closes it when it is open. */
export function MemberNavigator() {
  const { role } = useCurrentMember().user;
  const isAllowed = (permission: Permission) => hasPermission(role, permission);
  useRoleChangeNotice();

  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ReportList" component={ReportListScreen} />
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="AccountSettings" component={AccountSettingsScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />

      {isAllowed("contribute") && (
        <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
      )}
      {isAllowed("view_week_plan") && <Stack.Screen name="WeekPlan" component={WeekPlanScreen} />}
      {isAllowed("view_projects_tab") && (
        <>
          <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
          <Stack.Screen name="ProjectMap" component={ProjectMapScreen} />
          <Stack.Screen name="ProjectsMap" component={ProjectsMapScreen} />
        </>
      )}
      {isAllowed("manage_projects") && (
        <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
      )}
      {isAllowed("view_team") && (
        <>
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
        </>
      )}
      {isAllowed("manage_team") && (
        <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
      )}
      {isAllowed("export_reports") && <Stack.Screen name="Exports" component={ExportsScreen} />}
      {isAllowed("import_reports") && <Stack.Screen name="Import" component={ImportScreen} />}
      {isAllowed("manage_organisation") && (
        <Stack.Screen name="OrganisationSettings" component={OrganisationSettingsScreen} />
      )}
    </Stack.Navigator>
  );
}
