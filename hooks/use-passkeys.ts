import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import {
  deletePasskey,
  fetchPasskeys,
  fetchRegistrationOptions,
  type Passkey,
  registerPasskey,
} from "@/api/passkeys";
import { useDevice } from "@/hooks/use-device";
import { useMemberSession } from "@/hooks/use-member-session";

const queryKey = ["passkeys"];

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useMemberSession();
  return useQuery({ queryKey, queryFn: () => fetchPasskeys(api) });
}

/** Resolves to null when the user cancels the system's prompt. */
export function useAddPasskey() {
  const { api } = useMemberSession();
  const { passkeys } = useDevice();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await fetchRegistrationOptions(api);
      const credential = await passkeys.createCredential(options);
      return credential && registerPasskey(api, { challengeId, credential });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

/** Takes the passkey's id. */
export function useRemovePasskey() {
  const { api } = useMemberSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (passkeyId: string) => deletePasskey(api, passkeyId),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
