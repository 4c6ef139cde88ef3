import { focusManager, useQuery } from "@tanstack/react-query";
import { subHours } from "date-fns";
import sortBy from "lodash/sortBy";
import { useEffect, useSyncExternalStore } from "react";

import { fetchPositions, type MemberPosition, sendPosition } from "@/api/positions";
import { RULES } from "@/generated/rules";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useDevice } from "@/hooks/use-device";
import { useIsOnline } from "@/hooks/use-is-online";
import { useLocationPermission } from "@/hooks/use-location";
import { useMemberSession } from "@/hooks/use-member-session";
import { useMemberNames } from "@/hooks/use-members";
import { useNow } from "@/hooks/use-now";
import { startPositionSender } from "@/sync/position-sender";

export type TeamPosition = MemberPosition & { name: string };
/** `blocked`: both switches are on, but the phone withholds its location. */
export type SharingState = "on" | "off" | "blocked";

/** The colleagues' last positions, most recent first. */
export function useTeamPositions(): TeamPosition[] {
  const { api } = useMemberSession();
  const { user, organisation } = useCurrentMember();
  const getMemberName = useMemberNames();
  // The server applies the same limit, but cached positions keep ageing while offline.
  const oldestVisibleTime = subHours(useNow(), RULES.limits.positionMaxAgeHours);
  const { data = [] } = useQuery({
    queryKey: ["positions"],
    queryFn: () => fetchPositions(api),
    enabled: organisation.locationSharing,
  });

  if (!organisation.locationSharing) return [];
  const positions = data
    .filter(({ userId, at }) => userId !== user.id && new Date(at) > oldestVisibleTime)
    .map((position) => ({ ...position, name: getMemberName(position.userId) }));
  return sortBy(positions, ({ at }) => -Date.parse(at));
}

export function useSharingState(): SharingState {
  const { user, organisation } = useCurrentMember();
  const permission = useLocationPermission();
  if (!organisation.locationSharing || !user.shareLocation || !permission) return "off";
  return permission === "granted" ? "on" : "blocked";
}

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

/** Shares the position while the app is in the foreground. Use it in one component only. */
export function usePositionSender(): void {
  const { location, preferences } = useDevice();
  const { api } = useMemberSession();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const isActive = useSharingState() === "on" && isInForeground && isOnline;

  useEffect(() => {
    if (!isActive) return;
    return startPositionSender({
      location,
      storage: preferences,
      send: (fix) => sendPosition(api, fix),
    });
  }, [isActive, location, preferences, api]);
}
