import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { storePushToken } from "@/api/me";
import type { PushTarget } from "@/device/push-gateway";
import { usePermission } from "@/hooks/use-current-member";
import { useDevice } from "@/hooks/use-device";
import { useMemberSession } from "@/hooks/use-member-session";

function usePushRegistration() {
  const { api } = useMemberSession();
  const { createPushGateway } = useDevice();
  const [gateway] = useState(() => createPushGateway((token) => storePushToken(api, token)));

  // A query runs again on reconnect and on foreground, which covers an offline start, a rotated
  // token and a permission granted in the system settings.
  const { data: token } = useQuery({
    queryKey: ["push-token"],
    queryFn: async () => {
      const deviceToken = await gateway.requestToken();
      if (deviceToken) await gateway.register(deviceToken);
      return deviceToken;
    },
    // Only an assignee receives pushes, so other roles are spared the permission prompt.
    enabled: usePermission("contribute"),
  });
  return { gateway, token };
}

/** True when the permission is denied, or the phone has no push service. */
export function useIsPushUnavailable(): boolean {
  return usePushRegistration().token === null;
}

/** Registers this phone for pushes, and calls `onOpen` for each push that the user opens. */
export function usePush(onOpen: (target: PushTarget) => void): void {
  const { gateway } = usePushRegistration();
  const handleOpen = useEffectEvent(onOpen);
  useEffect(() => gateway.onOpen((target) => handleOpen(target)), [gateway]);
}
