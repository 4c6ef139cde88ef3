import { useMutation, useQuery } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";
import {
  createInvitation,
  fetchInvitations,
  type Invitation,
  resendInvitation,
  revokeInvitation,
} from "@/api/invitations";
import { type MemberChanges, updateMember } from "@/api/members";
import { usePermission } from "@/hooks/use-current-member";
import { useMemberSession } from "@/hooks/use-member-session";

/** The member's invitation, until they accept it. */
export function useMemberInvitation(memberId: string): Invitation | undefined {
  const { api } = useMemberSession();
  const invitations = useQuery({
    queryKey: ["members", "invitations"],
    queryFn: () => fetchInvitations(api),
    enabled: usePermission("view_team"),
  });
  return invitations.data?.find(({ userId }) => userId === memberId);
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
