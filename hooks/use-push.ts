import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { storePushToken } from "@/api/me";
import type { PushTarget } from "@/device/push-gateway";
import { usePermission } from "@/hooks/use-current-member";
import { useDevice } from "@/hooks/use-device";
import { useMemberSession } from "@/hooks/use-member-session";

/** Registers this phone for pushes, and calls `onOpen` for each push that the user opens. */
export function usePush(onOpen: (target: PushTarget) => void): void {
  const { api } = useMemberSession();
  const { createPushGateway } = useDevice();
  const [gateway] = useState(() => createPushGateway((token) => storePushToken(api, token)));
  const handleOpen = useEffectEvent(onOpen);

  // A query runs again on reconnect and on foreground, which covers an offline start, a rotated
  // token and a permission granted in the system settings.
  useQuery({
    queryKey: ["push-token"],
    queryFn: async () => {
      const token = await gateway.requestToken();
      if (token) await gateway.register(token);
      return token;
    },
    // Only an assignee receives pushes, so other roles are spared the permission prompt.
    enabled: usePermission("contribute"),
  });

  useEffect(() => gateway.onOpen((target) => handleOpen(target)), [gateway]);
}
