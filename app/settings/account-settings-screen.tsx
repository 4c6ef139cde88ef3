import { AccountSwitchRow } from "@/components/account/account-switch-row";
import { DisplayGroup } from "@/components/account/display-group";
import { ExitGroup } from "@/components/account/exit-group";
import { LocationSharingGroup } from "@/components/account/location-sharing-group";
import { ProfileGroup } from "@/components/account/profile-group";
import { Banner } from "@/components/ui/banner";
import { StackHeader } from "@/components/ui/header";
import { ListGroup } from "@/components/ui/list-group";
import { ScrollScreen } from "@/components/ui/screen";
import { usePermission } from "@/hooks/use-current-member";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTranslation } from "@/hooks/use-translation";

export function AccountSettingsScreen() {
  const t = useTranslation();
  const isOnline = useIsOnline();
  const receivesPushes = usePermission("contribute");
  return (
    <ScrollScreen header={<StackHeader title={t("settings.title")} />}>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("settings.offline")} />}
      <ProfileGroup />
      {receivesPushes && (
        <ListGroup title={t("settings.notifications.group")}>
          <AccountSwitchRow
            field="notifyOnAssignment"
            icon="clipboard-outline"
            tint="blue"
            title={t("settings.notifications.assignments")}
            description={t("settings.notifications.assignmentsHint")}
          />
          <AccountSwitchRow
            field="notifyOnComment"
            icon="chatbubble-outline"
            tint="blue"
            title={t("settings.notifications.comments")}
            description={t("settings.notifications.commentsHint")}
          />
        </ListGroup>
      )}
      <LocationSharingGroup />
      <DisplayGroup />
      <ExitGroup />
    </ScrollScreen>
  );
}
