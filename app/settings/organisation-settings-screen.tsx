import { useState } from "react";

import type { OrganisationChanges } from "@/api/organisation";
import { LocationPicker } from "@/components/map/location-picker";
import { MiniMap } from "@/components/map/mini-map";
import { LogoCard } from "@/components/organisation/logo-card";
import { OrganisationNameSheet } from "@/components/organisation/organisation-name-sheet";
import { TimeZoneSheet } from "@/components/organisation/time-zone-sheet";
import { Banner } from "@/components/ui/banner";
import { StackHeader } from "@/components/ui/header";
import { ListGroup, ListRow, SwitchRow } from "@/components/ui/list-group";
import { ScrollScreen } from "@/components/ui/screen";
import { MAP_SPANS } from "@/domain/map-region";
import { getTimeZoneCity } from "@/domain/time-zone-label";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useIsOnline } from "@/hooks/use-is-online";
import { useUpdateOrganisation } from "@/hooks/use-organisation";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

export function OrganisationSettingsScreen() {
  const t = useTranslation();
  const { showSuccess, showError } = useToast();
  const { organisation } = useCurrentMember();
  const isOnline = useIsOnline();
  const update = useUpdateOrganisation();
  const [openEditor, setOpenEditor] = useState<"name" | "timeZone" | "mapCenter" | null>(null);
  const closeEditor = () => setOpenEditor(null);
  const mapCenter = { lat: organisation.mapCenterLat, lng: organisation.mapCenterLng };
  const pendingChanges = update.isPending ? update.variables : {};

  function saveChanges(changes: OrganisationChanges): void {
    const onSuccess = () => showSuccess(t("common.saved"));
    update.mutate(changes, { onSuccess, onError: showError });
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t("common.more.organisation")} isBusy={update.isPending} />}
    >
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("organisation.offline")} />}
      <LogoCard />
      <ListGroup>
        <ListRow
          icon="business-outline"
          title={t("organisation.name")}
          description={organisation.name}
          onPress={() => setOpenEditor("name")}
        />
        <ListRow
          icon="time-outline"
          tint="violet"
          title={t("organisation.timeZone")}
          description={getTimeZoneCity(organisation.timeZone)}
          onPress={() => setOpenEditor("timeZone")}
        />
      </ListGroup>
      <ListGroup title={t("common.tab.map")}>
        <MiniMap coordinates={mapCenter} span={MAP_SPANS.town} />
        <ListRow
          icon="map-outline"
          tint="blue"
          title={t("organisation.mapCenter")}
          description={t("organisation.mapCenterHint")}
          onPress={() => setOpenEditor("mapCenter")}
        />
        <SwitchRow
          icon="navigate-outline"
          tint="cyan"
          title={t("organisation.locationSharing")}
          description={t("organisation.locationSharingHint")}
          isOn={pendingChanges.locationSharing ?? organisation.locationSharing}
          isDisabled={update.isPending}
          onChange={(locationSharing) => saveChanges({ locationSharing })}
        />
      </ListGroup>

      {openEditor === "name" && <OrganisationNameSheet onClose={closeEditor} />}
      {openEditor === "timeZone" && (
        <TimeZoneSheet onSelect={(timeZone) => saveChanges({ timeZone })} onClose={closeEditor} />
      )}
      {openEditor === "mapCenter" && (
        <LocationPicker
          title={t("organisation.mapCenter")}
          initialLocation={mapCenter}
          span={MAP_SPANS.town}
          onConfirm={({ lat, lng }) => saveChanges({ mapCenterLat: lat, mapCenterLng: lng })}
          onClose={closeEditor}
        />
      )}
    </ScrollScreen>
  );
}
