import { useNavigation } from "@react-navigation/native";

import { Avatar } from "@/components/ui/avatar";
import { TabHeader } from "@/components/ui/header";
import type { IconName } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { ScrollScreen } from "@/components/ui/screen";
import type { TintName } from "@/constants/colors";
import { hasPermission } from "@/domain/permissions";
import type { Permission } from "@/domain/types";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useTranslation } from "@/hooks/use-translation";

type MenuEntry = {
  route: "WeekPlan" | "Team" | "Exports" | "Import" | "AccountSettings" | "OrganisationSettings";
  textKey: "weekPlan" | "team" | "exports" | "imports" | "account" | "organisation";
  icon: IconName;
  tint: TintName;
  permission?: Permission;
};

const WORK_ENTRIES: MenuEntry[] = [
  {
    route: "WeekPlan",
    textKey: "weekPlan",
    icon: "calendar-outline",
    tint: "violet",
    permission: "view_week_plan",
  },
  { route: "Team", textKey: "team", icon: "people-outline", tint: "blue", permission: "view_team" },
  {
    route: "Exports",
    textKey: "exports",
    icon: "share-outline",
    tint: "emerald",
    permission: "export_reports",
  },
  {
    route: "Import",
    textKey: "imports",
    icon: "download-outline",
    tint: "amber",
    permission: "import_reports",
  },
];

const SETTINGS_ENTRIES: MenuEntry[] = [
  { route: "AccountSettings", textKey: "account", icon: "person-outline", tint: "slate" },
  {
    route: "OrganisationSettings",
    textKey: "organisation",
    icon: "business-outline",
    tint: "slate",
    permission: "manage_organisation",
  },
];

export function MoreScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const { user } = useCurrentMember();

  function renderEntries(entries: MenuEntry[]) {
    return entries
      .filter(({ permission }) => !permission || hasPermission(user.role, permission))
      .map(({ route, textKey, icon, tint }) => (
        <ListRow
          key={route}
          icon={icon}
          tint={tint}
          title={t(`common.more.${textKey}`)}
          description={t(`common.more.${textKey}Hint`)}
          onPress={() => navigation.navigate(route)}
        />
      ));
  }

  return (
    <ScrollScreen header={<TabHeader title={t("common.tab.more")} />}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName} size={52} />}
          title={user.displayName}
          description={`${t(`common.role.${user.role}`)} · ${user.email}`}
        />
      </ListGroup>
      <ListGroup title={t("common.more.work")}>{renderEntries(WORK_ENTRIES)}</ListGroup>
      <ListGroup title={t("common.more.settings")}>{renderEntries(SETTINGS_ENTRIES)}</ListGroup>
    </ScrollScreen>
  );
}
