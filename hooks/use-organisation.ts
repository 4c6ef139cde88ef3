import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";
import {
  fetchTimeZones,
  removeLogo,
  type TimeZone,
  updateOrganisation,
  uploadLogo,
} from "@/api/organisation";
import type { ImageFile } from "@/device/photos";
import { useDevice } from "@/hooks/use-device";
import { useMemberSession } from "@/hooks/use-member-session";

/** The mutation stays pending until `useCurrentMember` returns the changed organisation. */
function useOrganisationMutation<Input>(send: (api: ApiClient, input: Input) => Promise<void>) {
  const { api, queryClient } = useMemberSession();
  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ["me"] }),
  });
}

export function useUpdateOrganisation() {
  return useOrganisationMutation(updateOrganisation);
}

export function useUploadLogo() {
  const { files } = useDevice();
  return useOrganisationMutation(async (api, image: ImageFile) => {
    const form = new FormData();
    await files.appendToForm(form, "file", { uri: image.uri, name: "logo", mimeType: "image/png" });
    await uploadLogo(api, form);
  });
}

export function useRemoveLogo() {
  return useOrganisationMutation<void>(removeLogo);
}

export function useTimeZones(): UseQueryResult<TimeZone[]> {
  const { api } = useMemberSession();
  return useQuery({ queryKey: ["time-zones"], queryFn: () => fetchTimeZones(api) });
}
