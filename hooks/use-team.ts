import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";
import {
  createInvitation,
  fetchInvitations,
  type Invitation,
  resendInvitation,
  revokeInvitation,
} from "@/api/invitations";
import { type MemberChanges, updateMember } from "@/api/members";
import { useMemberSession } from "@/hooks/use-member-session";

/** The invitations that were not accepted. */
export function useInvitations(): UseQueryResult<Invitation[]> {
  const { api } = useMemberSession();
  return useQuery({ queryKey: ["members", "invitations"], queryFn: () => fetchInvitations(api) });
}

/** The mutation stays pending until the member list shows the change. */
function useTeamMutation<Input, Result>(send: (api: ApiClient, input: Input) => Promise<Result>) {
  const { api, queryClient } = useMemberSession();
  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    onSuccess: () => {
      // An admin can change their own role.
      void queryClient.invalidateQueries({ queryKey: ["me"] });
      return queryClient.invalidateQueries({ queryKey: ["members"] });
    },
  });
}

export function useUpdateMember(memberId: string) {
  return useTeamMutation((api, changes: MemberChanges) => updateMember(api, memberId, changes));
}

export function useCreateInvitation() {
  return useTeamMutation(createInvitation);
}

export function useResendInvitation() {
  return useTeamMutation(resendInvitation);
}

export function useRevokeInvitation() {
  return useTeamMutation(revokeInvitation);
}
