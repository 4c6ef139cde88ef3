import { DisplayGroup } from "@/components/account/display-group";
import { ExitGroup } from "@/components/account/exit-group";
import { LocationSharingGroup } from "@/components/account/location-sharing-group";
import { NotificationGroup } from "@/components/account/notification-group";
import { ProfileGroup } from "@/components/account/profile-group";
import { Banner } from "@/components/ui/banner";
import { StackHeader } from "@/components/ui/header";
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
      {receivesPushes && <NotificationGroup />}
      <LocationSharingGroup />
      <DisplayGroup />
      <ExitGroup />
    </ScrollScreen>
  );
}
