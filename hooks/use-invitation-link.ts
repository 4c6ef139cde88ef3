import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { createPublicClient } from "@/api/client";
import {
  acceptInvitationToken,
  fetchInvitationPreview,
  type InvitationPreview,
} from "@/api/invitations";
import { useDevice } from "@/hooks/use-device";
import { useOneTimeSignIn } from "@/hooks/use-sign-in";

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
  return useOneTimeSignIn((client, displayName: string) =>
    acceptInvitationToken(client, { token, displayName }),
  );
}
