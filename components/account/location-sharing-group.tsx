import { useState } from "react";

import { AccountSwitchRow } from "@/components/account/account-switch-row";
import { ListGroup } from "@/components/ui/list-group";
import { PermissionSheet } from "@/components/ui/permission-sheet";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useDevice } from "@/hooks/use-device";
import { useTranslation } from "@/hooks/use-translation";

export function LocationSharingGroup() {
  const t = useTranslation();
  const { location } = useDevice();
  const { user, organisation } = useCurrentMember();
  const [isDenied, setIsDenied] = useState(false);

  async function requestPermission(): Promise<boolean> {
    const isGranted = (await location.requestPermission()) === "granted";
    setIsDenied(!isGranted);
    return isGranted;
  }

  return (
    <>
      <ListGroup title={t("settings.location.group")}>
        <AccountSwitchRow
          field="shareLocation"
          icon="navigate-outline"
          tint="cyan"
          title={t("settings.location.title")}
          description={t(
            organisation.locationSharing
              ? "settings.location.hint"
              : "settings.location.offForOrganisation",
          )}
          isDisabled={!organisation.locationSharing && !user.shareLocation}
          confirmTurningOn={requestPermission}
        />
      </ListGroup>
      {isDenied && (
        <PermissionSheet
          title={t("settings.location.deniedTitle")}
          description={t("settings.location.deniedDescription")}
          onClose={() => setIsDenied(false)}
        />
      )}
    </>
  );
}
