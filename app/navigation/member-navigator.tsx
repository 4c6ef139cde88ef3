import { createStackNavigator } from "@react-navigation/stack";

import { InboxScreen } from "@/app/inbox/inbox-screen";
import { ExportsScreen } from "@/app/exports/exports-screen";
import { ImportScreen } from "@/app/imports/import-screen";
import type { MemberRoutes } from "@/app/navigation/routes";
import { useStackOptions } from "@/app/navigation/stack-options";
import { TabNavigator } from "@/app/navigation/tab-navigator";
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

const Stack = createStackNavigator<MemberRoutes>();

export function MemberNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      <Stack.Screen name="ReportList" component={ReportListScreen} />
      <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />

      <Stack.Screen name="WeekPlan" component={WeekPlanScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
      <Stack.Screen name="ProjectMap" component={ProjectMapScreen} />
      <Stack.Screen name="ProjectsMap" component={ProjectsMapScreen} />

      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
      <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />

      <Stack.Screen name="Exports" component={ExportsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />

      <Stack.Screen name="OrganisationSettings" component={OrganisationSettingsScreen} />
      <Stack.Screen name="AccountSettings" component={AccountSettingsScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
    </Stack.Navigator>
  );
}
