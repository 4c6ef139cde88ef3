import type { ApiClient, PublicClient, TokenPair } from "@/api/client";
import type { Schemas } from "@/domain/types";

export type Invitation = Schemas["InvitationResponse"];
export type NewInvitation = Schemas["CreateInvitationRequest"];
export type InvitationPreview = Schemas["InvitationPreviewResponse"];

export async function fetchInvitations(api: ApiClient): Promise<Invitation[]> {
  return (await api.get<Schemas["InvitationListResponse"]>("/invitations")).data.items;
}

export async function createInvitation(api: ApiClient, body: NewInvitation): Promise<Invitation> {
  return (await api.post<Invitation>("/invitations", body)).data;
}

export async function resendInvitation(api: ApiClient, invitationId: string): Promise<void> {
  await api.post(`/invitations/${invitationId}/resend`);
}

export async function revokeInvitation(api: ApiClient, invitationId: string): Promise<void> {
  await api.delete(`/invitations/${invitationId}`);
}

export async function fetchInvitationPreview(
  client: PublicClient,
  token: string,
): Promise<InvitationPreview> {
  return (await client.post<InvitationPreview>("/invitations/preview", { token })).data;
}

export async function acceptInvitationToken(
  client: PublicClient,
  body: Schemas["AcceptInvitationTokenRequest"],
): Promise<TokenPair> {
  return (await client.post<TokenPair>("/invitations/accept", body)).data;
}
