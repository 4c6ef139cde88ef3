import { useNavigation } from "@react-navigation/native";

import { LocationFailureSheet } from "@/components/map/location-failure-sheet";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { getDistanceM } from "@/domain/geo";
import { useFormatters } from "@/hooks/use-formatters";
import { useKnownLocation, useLocationRequest } from "@/hooks/use-location";
import { type TeamPosition, useSharingState } from "@/hooks/use-positions";
import { useTranslation } from "@/hooks/use-translation";

const SHARING_APPEARANCE = {
  on: { icon: "radio-outline", tint: "emerald" },
  off: { icon: "eye-off-outline", tint: "slate" },
  blocked: { icon: "warning-outline", tint: "amber" },
} as const;

type TeamSheetProps = {
  positions: TeamPosition[];
  onSelect: (position: TeamPosition) => void;
  onClose: () => void;
};

export function TeamSheet({ positions, onSelect, onClose }: TeamSheetProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatAge, formatDistance, formatInstant } = useFormatters();
  const ownLocation = useKnownLocation();
  const sharingState = useSharingState();
  const { requestFix, failure, clearFailure } = useLocationRequest();
  const requestPermission = () => requestFix();

  function openAccountSettings(): void {
    onClose();
    navigation.navigate("AccountSettings");
  }

  return (
    <Sheet title={t("map.team.title")} onClose={onClose}>
      {positions.length === 0 && <Text tone="textSecondary">{t("map.team.empty")}</Text>}
      <ListGroup>
        {positions.map((position) => (
          <ListRow
            key={position.userId}
            leading={<Avatar name={position.name} size={38} />}
            title={position.name}
            description={`${formatAge(position.at)} · ${formatInstant(position.at)}`}
            value={ownLocation ? formatDistance(getDistanceM(ownLocation, position)) : undefined}
            onPress={() => {
              onClose();
              onSelect(position);
            }}
          />
        ))}
      </ListGroup>
      <Banner
        {...SHARING_APPEARANCE[sharingState]}
        message={t(`map.sharing.${sharingState}`)}
        onPress={sharingState === "blocked" ? requestPermission : openAccountSettings}
      />
      {failure && (
        <LocationFailureSheet
          failure={failure}
          onRetry={requestPermission}
          onClose={clearFailure}
        />
      )}
    </Sheet>
  );
}
