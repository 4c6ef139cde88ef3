import type { ApiClient } from "@/api/client";
import type { Schemas } from "@/domain/types";

export type PendingInvitation = Schemas["PendingInvitationResponse"];

export async function createOrganisation(
  api: ApiClient,
  body: Schemas["CreateOrganisationRequest"],
): Promise<void> {
  await api.post("/organisations", body);
}

export async function acceptOwnInvitation(
  api: ApiClient,
  invitationId: string,
  body: Schemas["AcceptInvitationRequest"],
): Promise<void> {
  await api.post(`/invitations/${invitationId}/accept`, body);
}
