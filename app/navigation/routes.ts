import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";

import type { ReportFilter } from "@/domain/report-filter";

export type AuthRoutes = {
  SignIn: undefined;
  CodeEntry: { email: string };
  Welcome: undefined;
  CreateOrganisation: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = StackScreenProps<AuthRoutes, Name>;

export type TabRoutes = {
  Dashboard: undefined;
  Reports: undefined;
  Map: undefined;
  Projects: undefined;
  More: undefined;
};

export type MemberRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  ReportList: { title: string; filter: ReportFilter };
  ReportDetail: { clientId: string } | { reportId: string };
  ReportEditor: { clientId?: string; projectId?: string } | undefined;

  WeekPlan: undefined;
  ProjectDetail: { projectId: string };
  ProjectEditor: { projectId: string } | undefined;
  ProjectMap: { projectId: string };
  ProjectsMap: undefined;

  Team: undefined;
  InviteMember: undefined;
  MemberProfile: { memberId: string };
  Inbox: undefined;

  Exports: undefined;
  Import: undefined;

  OrganisationSettings: undefined;
  AccountSettings: undefined;
  Passkeys: undefined;
};

export type MemberScreenProps<Name extends keyof MemberRoutes> = StackScreenProps<
  MemberRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Declaration merging types `useNavigation()`, and only an interface merges.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends MemberRoutes {}
  }
}
