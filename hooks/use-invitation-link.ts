import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useRef } from "react";

import { createPublicClient, type TokenPair } from "@/api/client";
import {
  acceptInvitationToken,
  fetchInvitationPreview,
  type InvitationPreview,
} from "@/api/invitations";
import { useDevice } from "@/hooks/use-device";
import { useSession } from "@/hooks/use-session";

export function useInvitationPreview(token: string): UseQueryResult<InvitationPreview> {
  const { apiUrl } = useDevice();
  return useQuery({
    queryKey: ["invitation", token],
    queryFn: () => fetchInvitationPreview(createPublicClient(apiUrl), token),
    gcTime: 0,
  });
}

/** Takes the display name, and replaces the current sign-in with the invitee's. */
export function useAcceptInvitationToken(token: string) {
  const { apiUrl } = useDevice();
  const startSignIn = useSession((state) => state.startSignIn);
  // The link works once, so a retry after a failed `startSignIn` reuses the tokens.
  const tokensRef = useRef<TokenPair>(null);
  return useMutation({
    mutationFn: async (displayName: string) => {
      const tokens =
        tokensRef.current ??
        (await acceptInvitationToken(createPublicClient(apiUrl), { token, displayName }));
      tokensRef.current = tokens;
      await startSignIn(tokens);
    },
  });
}
