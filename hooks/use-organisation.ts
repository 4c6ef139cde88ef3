import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";

import type { ApiClient } from "@/api/client";
import {
  fetchTimeZones,
  removeLogo,
  type TimeZone,
  updateOrganisation,
  uploadLogo,
} from "@/api/organisation";
import type { ImageFile } from "@/device/photos";
import { useAccessToken } from "@/hooks/use-access-token";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useDevice } from "@/hooks/use-device";
import { useMemberSession } from "@/hooks/use-member-session";

/** Formats that a phone's gallery holds and the server does not read. */
const UNSUPPORTED_FORMAT_PATTERN = /\.(heic|heif|avif)$/i;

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
  const { files, photos } = useDevice();
  return useOrganisationMutation(async (api, image: ImageFile) => {
    // `resize` writes a JPEG, which would turn the transparent background of a PNG black.
    const { uri } = UNSUPPORTED_FORMAT_PATTERN.test(image.uri) ? await photos.resize(image) : image;
    const form = new FormData();
    await files.appendToForm(form, "file", {
      uri,
      name: "logo",
      mimeType: "application/octet-stream",
    });
    await uploadLogo(api, form);
  });
}

export function useRemoveLogo() {
  return useOrganisationMutation<void>(removeLogo);
}

/** Null without a logo. */
export function useLogoSource(): ImageSource | null {
  const { api } = useMemberSession();
  const { logoUrl } = useCurrentMember().organisation;
  const accessToken = useAccessToken();
  if (!logoUrl) return null;
  return { uri: api.getUri({ url: logoUrl }), headers: { Authorization: `Bearer ${accessToken}` } };
}

export function useTimeZones(): UseQueryResult<TimeZone[]> {
  const { api } = useMemberSession();
  return useQuery({ queryKey: ["time-zones"], queryFn: () => fetchTimeZones(api) });
}
