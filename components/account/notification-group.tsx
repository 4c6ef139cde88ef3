import { AccountSwitchRow } from "@/components/account/account-switch-row";
import { Banner } from "@/components/ui/banner";
import { ListGroup } from "@/components/ui/list-group";
import { useDevice } from "@/hooks/use-device";
import { useIsOnline } from "@/hooks/use-is-online";
import { useIsPushUnavailable } from "@/hooks/use-push";
import { useTranslation } from "@/hooks/use-translation";

export function NotificationGroup() {
  const t = useTranslation();
  const { system } = useDevice();
  const isOnline = useIsOnline();
  const isPushUnavailable = useIsPushUnavailable();
  return (
    <>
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
      {isOnline && isPushUnavailable && (
        <Banner
          icon="notifications-off-outline"
          message={t("settings.notifications.denied")}
          onPress={system.openSettings}
        />
      )}
    </>
  );
}
