import { randomUUID } from "node:crypto";

import { addDays, isPast, subHours } from "date-fns";
import pick from "lodash/pick";

import { getById, Refusal } from "@/dev/in-memory-server/refusal";
import type { Routes } from "@/dev/in-memory-server/route-types";
import {
  addMember,
  findActiveMember,
  type Member,
  recordEvent,
  type ServerState,
  startSignIn,
} from "@/dev/in-memory-server/state";
import { RULES } from "@/generated/rules";

type Invitation = ServerState["invitations"][number];

const toMemberResponse = (member: Member) =>
  pick(member, "id", "email", "displayName", "role", "status");
const toInvitationResponse = ({ token, isAccepted, ...response }: Invitation) => response;

/** Replaces the invitee's previous invitation. */
function sendInvitation(state: ServerState, inviter: Member, invitee: Member) {
  const invitation: Invitation = {
    ...pick(invitee, "email", "role"),
    id: randomUUID(),
    userId: invitee.id,
    invitedBy: inviter.id,
    expiresAt: addDays(new Date(), RULES.limits.invitationLifetimeDays).toISOString(),
    token: randomUUID(),
    isAccepted: false,
  };
  state.invitations = [...state.invitations.filter((row) => row.userId !== invitee.id), invitation];
  const text = `https://berm.example/invitations/${invitation.token}`;
  state.mail.push({ to: invitee.email, subject: "You are invited", text });
  return toInvitationResponse(invitation);
}

function getAcceptableInvitation(state: ServerState, key: "id" | "token", value: string) {
  const invitation = state.invitations.find((candidate) => candidate[key] === value);
  if (!invitation) throw new Refusal(404, "invitation_not_found");
  if (invitation.isAccepted) throw new Refusal(410, "invitation_used");
  if (isPast(invitation.expiresAt)) throw new Refusal(410, "invitation_expired");
  return invitation;
}

function acceptInvitation(state: ServerState, invitation: Invitation, displayName: string): void {
  const { userId } = invitation;
  invitation.isAccepted = true;
  Object.assign(getById(state.members, userId), { displayName, status: "active" });
  recordEvent(state, { type: "member_joined", actorId: userId, targetId: userId });
}

function isSharingLocation(state: ServerState, member: Member): boolean {
  return state.organisation.locationSharing && member.shareLocation && member.status === "active";
}

export const TEAM_ROUTES: Routes = {
  "/members": {
    get({ state, authorise }) {
      authorise();
      return { items: state.members.map(toMemberResponse) };
    },
  },
  "/members/{id}": {
    patch({ state, id, input, authorise }) {
      authorise("manage_team");
      const member = getById(state.members, id);
      const hasActiveAdmin = state.members
        .map((row) => (row === member ? { ...row, ...input } : row))
        .some(({ role, status }) => role === "admin" && status === "active");
      if (!hasActiveAdmin) throw new Refusal(409, "last_admin");
      return toMemberResponse(Object.assign(member, input));
    },
  },
  "/invitations": {
    get({ state, authorise }) {
      authorise("view_team");
      const invitations = state.invitations.filter(({ isAccepted }) => !isAccepted);
      return { items: invitations.map(toInvitationResponse) };
    },
    post({ state, input: { email, role }, authorise }) {
      const inviter = authorise("manage_team");
      if (findActiveMember(state, email)) throw new Refusal(409, "already_member");
      const invitee =
        state.members.find((member) => member.email === email) ??
        addMember(state, { email, displayName: email, status: "invited" });
      return sendInvitation(state, inviter, Object.assign(invitee, { role }));
    },
  },
  "/invitations/{id}/resend": {
    post({ state, id, authorise }) {
      const inviter = authorise("manage_team");
      const { userId } = getById(state.invitations, id);
      return sendInvitation(state, inviter, getById(state.members, userId));
    },
  },
  "/invitations/preview": {
    post({ state, input }) {
      const { email, role, invitedBy } = getAcceptableInvitation(state, "token", input.token);
      const inviterName = state.members.find(({ id }) => id === invitedBy)?.displayName ?? null;
      return { email, role, inviterName, organisationName: state.organisation.name };
    },
  },
  "/invitations/accept": {
    post({ state, input }) {
      const invitation = getAcceptableInvitation(state, "token", input.token);
      acceptInvitation(state, invitation, input.displayName);
      return startSignIn(state, invitation.email);
    },
  },
  "/invitations/{id}/accept": {
    post({ state, id, input, authenticate }) {
      const invitation = getAcceptableInvitation(state, "id", id);
      if (invitation.email !== authenticate()) throw new Refusal(404, "invitation_not_found");
      acceptInvitation(state, invitation, input.displayName);
    },
  },
  "/positions": {
    get({ state, authorise }) {
      authorise();
      const cutoff = subHours(new Date(), RULES.limits.positionMaxAgeHours).toISOString();
      const items = [...state.positionsByMember.values()].filter(
        ({ userId, at }) =>
          at >= cutoff && isSharingLocation(state, getById(state.members, userId)),
      );
      return { items };
    },
    post({ state, input, authorise }) {
      const member = authorise();
      if (!isSharingLocation(state, member)) throw new Refusal(403, "location_sharing_disabled");
      const position = { ...input, userId: member.id, at: new Date().toISOString() };
      state.positionsByMember.set(member.id, position);
    },
  },
};
