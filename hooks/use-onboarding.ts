import { useMutation } from "@tanstack/react-query";

import { hasErrorCode } from "@/api/api-error";
import type { ApiClient } from "@/api/client";
import { acceptOwnInvitation, createOrganisation } from "@/api/onboarding";
import type { NewOrganisation } from "@/domain/account-forms";
import { useDevice } from "@/hooks/use-device";
import { useSession } from "@/hooks/use-session";

/** Runs a request that gives the account a membership, then opens that membership. */
function useMembershipMutation<Input>(request: (api: ApiClient, input: Input) => Promise<void>) {
  const api = useSession((state) => state.signIn?.api);
  const refreshMe = useSession((state) => state.refreshMe);
  return useMutation({
    mutationFn: async (input: Input) => {
      if (!api) return;
      await request(api, input).catch((error: unknown) => {
        // These answer the retry of a request whose response was lost.
        if (!hasErrorCode(error, "already_member", "invitation_used")) throw error;
      });
      await refreshMe();
    },
  });
}

export function useCreateOrganisation() {
  const { timeZone } = useDevice().system.getLocale();
  return useMembershipMutation((api, organisation: NewOrganisation) =>
    createOrganisation(api, { ...organisation, timeZone }).catch((error: unknown) => {
      // A phone can report a fixed offset, such as "GMT+01:00"; the country's zone then applies.
      const isZoneRefused =
        hasErrorCode(error, "validation_failed") && error.invalidFields.includes("timeZone");
      if (!isZoneRefused) throw error;
      return createOrganisation(api, organisation);
    }),
  );
}

/** Takes the display name. */
export function useAcceptOwnInvitation(invitationId: string) {
  return useMembershipMutation((api, displayName: string) =>
    acceptOwnInvitation(api, invitationId, { displayName }),
  );
}

/** Fetches the account's invitations and membership again. */
export function useRefreshMe() {
  return useMutation({ mutationFn: useSession((state) => state.refreshMe) });
}
