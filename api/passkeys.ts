import type { ApiClient, PublicClient, TokenPair } from "@/api/client";
import type { Schemas } from "@/domain/types";

export type Passkey = Schemas["PasskeyResponse"];
type PasskeyOptions = Schemas["PasskeyOptionsResponse"];
type SignedChallenge = Schemas["PasskeyCredentialRequest"];

export async function fetchSignInOptions(client: PublicClient): Promise<PasskeyOptions> {
  return (await client.post<PasskeyOptions>("/auth/passkey/options")).data;
}

export async function verifyPasskey(
  client: PublicClient,
  body: SignedChallenge,
): Promise<TokenPair> {
  return (await client.post<TokenPair>("/auth/passkey/verify", body)).data;
}

export async function fetchRegistrationOptions(api: ApiClient): Promise<PasskeyOptions> {
  return (await api.post<PasskeyOptions>("/me/passkeys/options")).data;
}

export async function registerPasskey(api: ApiClient, body: SignedChallenge): Promise<Passkey> {
  return (await api.post<Passkey>("/me/passkeys", body)).data;
}

export async function fetchPasskeys(api: ApiClient): Promise<Passkey[]> {
  return (await api.get<Schemas["PasskeyListResponse"]>("/me/passkeys")).data.items;
}

export async function deletePasskey(api: ApiClient, passkeyId: string): Promise<void> {
  await api.delete(`/me/passkeys/${passkeyId}`);
}
