import { differenceInHours, differenceInMinutes } from "date-fns";
import type { ReactElement } from "react";

import { TEAM_MARKER_HEIGHT, TeamMarker } from "@/components/map/team-marker";
import type { IsoInstant } from "@/domain/types";
import { useDevice } from "@/hooks/use-device";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { TeamPosition } from "@/hooks/use-positions";
import { useTranslation } from "@/hooks/use-translation";

/** Above the reports, except the selected one. */
const TEAM_Z_INDEX = 5;

export function useTeamMarkers(
  positions: TeamPosition[],
  onPress: (position: TeamPosition) => void,
): ReactElement[] {
  const t = useTranslation();
  const { Marker } = useDevice().map;
  const { formatAge } = useFormatters();
  const now = useNow();

  function formatShortAge(instant: IsoInstant): string {
    const hours = differenceInHours(now, instant);
    if (hours > 0) return t("map.team.hours", { hours });
    const minutes = differenceInMinutes(now, instant);
    return minutes > 0 ? t("map.team.minutes", { minutes }) : t("map.team.now");
  }

  return positions.map((position) => {
    const { userId, name, at } = position;
    const age = formatShortAge(at);
    return (
      <Marker
        key={`${userId}:${name}:${age}`}
        coordinates={position}
        accessibilityLabel={t("map.team.markerLabel", { name, age: formatAge(at) })}
        standingHeight={TEAM_MARKER_HEIGHT}
        zIndex={TEAM_Z_INDEX}
        onPress={() => onPress(position)}
      >
        <TeamMarker name={name} age={age} />
      </Marker>
    );
  });
}
