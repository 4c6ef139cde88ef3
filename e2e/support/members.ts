import axios from "axios";
import createClient, { type Client } from "openapi-fetch";

import type { Role, Schemas } from "@/domain/types";
import type { paths } from "@/generated/api";

export type TestApi = Client<paths>;
type MemberIdentity = { id: string; email: string; displayName: string; role: Role };

/** `api` is signed in as the member, and rejects on any status other than 2xx. */
export type TestMember = MemberIdentity & { apiUrl: string; api: TestApi; accessToken: string };

export type TestOrganisation = {
  id: string;
  name: string;
  admin: TestMember;
  addMember: (role: Role, displayName?: string) => Promise<TestMember>;
  setRole: (member: TestMember, role: Role) => Promise<void>;
  expireInvitations: () => Promise<void>;
};

const DISPLAY_NAME_BY_ROLE: Record<Role, string> = {
  admin: "Marieke van Dijk",
  manager: "Thomas Dekker",
  inspector: "Amira Haddad",
  planner: "Sanne Visser",
  field: "Joris Bakker",
  viewer: "Willem de Graaf",
};

async function postFixture<Result>(apiUrl: string, path: string, body?: object): Promise<Result> {
  return (await axios.post<Result>(`${apiUrl}/dev${path}`, body)).data;
}

/** Starts a sign-in without a code, creating the account when `email` is new. */
export function createSignIn(apiUrl: string, email: string): Promise<Schemas["TokenPair"]> {
  return postFixture(apiUrl, "/sign-ins", { email });
}

export function createTestApi(apiUrl: string, accessToken: string): TestApi {
  const api = createClient<paths>({
    baseUrl: apiUrl,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  api.use({
    onResponse: async ({ request, response }) => {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} answered ${response.status}: ${body}`);
    },
  });
  return api;
}

async function signInMember(apiUrl: string, identity: MemberIdentity): Promise<TestMember> {
  const { accessToken } = await createSignIn(apiUrl, identity.email);
  return { ...identity, apiUrl, accessToken, api: createTestApi(apiUrl, accessToken) };
}

/** Creates an organisation in Europe/Amsterdam whose only member is its admin. */
export async function createOrganisation(
  apiUrl: string,
  name = "Test Roads",
): Promise<TestOrganisation> {
  const id = await postFixture<string>(apiUrl, "/organisations", { name });

  async function addMember(role: Role, displayName = DISPLAY_NAME_BY_ROLE[role]) {
    const path = `/organisations/${id}/members`;
    return signInMember(apiUrl, await postFixture(apiUrl, path, { role, displayName }));
  }

  const admin = await addMember("admin");

  async function setRole(member: TestMember, role: Role) {
    await admin.api.PATCH("/members/{id}", { params: { path: { id: member.id } }, body: { role } });
  }

  const expireInvitations = () =>
    postFixture<void>(apiUrl, `/organisations/${id}/expire-invitations`);
  return { id, name, admin, addMember, setRole, expireInvitations };
}

/** Generates 40 projects, 60 members and `reportCount` reports, and returns the members. */
export function createLargeOrganisation(
  apiUrl: string,
  reportCount: number,
): Promise<MemberIdentity[]> {
  return postFixture(apiUrl, "/large-organisations", { reportCount });
}

/** Returns a member of the demo organisation, which all tests share: read, and do not write. */
export async function getDemoMember(apiUrl: string, role: Role): Promise<TestMember> {
  return signInMember(apiUrl, await postFixture(apiUrl, `/demo-members/${role}`));
}

export async function disableMember(
  { admin }: TestOrganisation,
  member: TestMember,
): Promise<void> {
  await admin.api.PATCH("/members/{id}", {
    params: { path: { id: member.id } },
    body: { status: "disabled" },
  });
}
