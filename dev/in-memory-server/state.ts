import { randomUUID } from "node:crypto";

import type { TokenPair } from "@/api/client";
import { createReportStore } from "@/dev/in-memory-server/report-store";
import type { Schemas } from "@/domain/types";

export type ServerState = ReturnType<typeof createServerState>;
export type Member = Schemas["CurrentUserResponse"];
export type StoredProject = Omit<
  Schemas["ProjectResponse"],
  "progress" | "statusCounts" | "overdueCount" | "extent"
>;
type StoredInvitation = Schemas["InvitationResponse"] & { token: string; isAccepted: boolean };

/** The records of one organisation, which starts without members. */
export function createServerState() {
  const organisation: Schemas["OrganisationResponse"] = {
    id: randomUUID(),
    name: "Test Roads",
    country: "NL",
    timeZone: "Europe/Amsterdam",
    logoUrl: null,
    mapCenterLat: 52.078,
    mapCenterLng: 5.15,
    locationSharing: false,
    createdAt: new Date().toISOString(),
  };
  return {
    organisation,
    members: [] as Member[],
    invitations: [] as StoredInvitation[],
    projects: [] as StoredProject[],
    reports: createReportStore(),
    /** Newest first. */
    events: [] as Schemas["DashboardEvent"][],
    mail: [] as { to: string; subject: string; text: string }[],
    positionsByMember: new Map<string, Schemas["PositionResponse"]>(),
    codesByEmail: new Map<string, string>(),
    languagesByEmail: new Map<string, Schemas["Language"]>(),
    emailsByToken: new Map<string, string>(),
  };
}

export function findActiveMember(state: ServerState, email: string): Member | undefined {
  return state.members.find((member) => member.email === email && member.status === "active");
}

export function addMember(state: ServerState, fields: Partial<Member>): Member {
  const id = fields.id ?? randomUUID();
  const member: Member = {
    id,
    authId: randomUUID(),
    orgId: state.organisation.id,
    email: `${id}@example.com`,
    displayName: id,
    role: "admin",
    status: "active",
    shareLocation: false,
    notifyOnAssignment: true,
    notifyOnComment: true,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  state.members.push(member);
  return member;
}

export function startSignIn(state: ServerState, email: string): TokenPair {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  Object.values(tokens).forEach((token) => state.emailsByToken.set(token, email));
  return tokens;
}

export function recordEvent(
  state: ServerState,
  event: Pick<Schemas["DashboardEvent"], "type" | "actorId" | "targetId"> &
    Partial<Schemas["DashboardEvent"]>,
): void {
  const defaults = { fromStatus: null, toStatus: null, report: null, projectName: null };
  state.events.unshift({ id: randomUUID(), at: new Date().toISOString(), ...defaults, ...event });
}
