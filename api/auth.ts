import type { PublicClient, TokenPair } from "@/api/client";
import type { Schemas } from "@/domain/types";

export async function requestCode(
  client: PublicClient,
  body: Schemas["CodeRequest"],
): Promise<void> {
  await client.post("/auth/code", body);
}

export async function verifyCode(
  client: PublicClient,
  body: Schemas["VerifyCodeRequest"],
): Promise<TokenPair> {
  return (await client.post<TokenPair>("/auth/verify", body)).data;
}
