import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import type { LocationFix, LocationPermission, LocationService } from "@/device/location";
import { useDevice } from "@/hooks/use-device";

const LOCATION_QUERY_KEY = ["location"];
const PERMISSION_QUERY_KEY = ["location-permission"];

export type LocationFailure = "denied" | "unavailable";

export type LocationRequest = {
  requestFix: (onFix?: (fix: LocationFix) => void) => void;
  isLocating: boolean;
  failure: LocationFailure | null;
  clearFailure: () => void;
};

async function getFixIfPermitted(location: LocationService): Promise<LocationFix | null> {
  return (await location.getPermission()) === "granted" ? location.getCurrentFix() : null;
}

/** Read again on each return to the foreground, since the user may have changed it in the settings. */
export function useLocationPermission(): LocationPermission | undefined {
  const { location } = useDevice();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: location.getPermission, staleTime: 0 })
    .data;
}

/** The phone's position if the user has already allowed it, for distances. Never prompts. */
export function useKnownLocation(): LocationFix | null {
  const { location } = useDevice();
  const query = useQuery({
    queryKey: LOCATION_QUERY_KEY,
    queryFn: () => getFixIfPermitted(location),
  });
  return query.data ?? null;
}

/** Gets a fix in response to a tap, and prompts for the permission if needed. */
export function useLocationRequest(): LocationRequest {
  const { location } = useDevice();
  const queryClient = useQueryClient();
  const request = useMutation({
    mutationFn: async () =>
      (await location.requestPermission()) === "granted" ? location.getCurrentFix() : null,
    onSuccess: (fix) => queryClient.setQueryData(LOCATION_QUERY_KEY, fix),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  });

  function getFailure(): LocationFailure | null {
    if (request.isError) return "unavailable";
    return request.data === null ? "denied" : null;
  }

  return {
    requestFix: (onFix) => request.mutate(undefined, { onSuccess: (fix) => fix && onFix?.(fix) }),
    isLocating: request.isPending,
    failure: getFailure(),
    clearFailure: request.reset,
  };
}
