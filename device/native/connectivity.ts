import NetInfo from "@react-native-community/netinfo";

import type { ConnectivityService } from "@/device/connectivity";

/** Online means that the API answers: a captive portal or a server outage counts as offline. */
export function createConnectivity(apiUrl: string): ConnectivityService {
  // The defaults probe a Google host with HEAD on iOS, and trust the system's own check on Android.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Both are null until they have been determined.
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
