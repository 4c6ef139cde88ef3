import { randomInt } from "node:crypto";

import { Refusal } from "@/dev/in-memory-server/refusal";
import type { Routes } from "@/dev/in-memory-server/route-types";
import {
  addMember,
  findActiveMember,
  type ServerState,
  startSignIn,
} from "@/dev/in-memory-server/state";
import type { Schemas } from "@/domain/types";

function buildMe(state: ServerState, email: string): Schemas["MeResponse"] {
  const user = findActiveMember(state, email) ?? null;
  const organisationName = state.organisation.name;
  const isDisabled = state.members.some((row) => row.email === email && row.status === "disabled");
  return {
    email,
    language: state.languagesByEmail.get(email) ?? "en",
    user,
    organisation: user && state.organisation,
    invitations: state.invitations
      .filter((invitation) => invitation.email === email && !invitation.isAccepted)
      .map(({ id, role }) => ({ id, role, organisationName })),
    disabledOrganisationName: isDisabled ? organisationName : null,
  };
}

export const ACCOUNT_ROUTES: Routes = {
  "/health": { get: () => undefined },
  "/auth/code": {
    post({ state, input: { email } }) {
      const code = String(randomInt(100_000, 1_000_000));
      state.codesByEmail.set(email, code);
      state.mail.push({ to: email, subject: "Your sign-in code", text: code });
    },
  },
  "/auth/verify": {
    post({ state, input: { email, code } }) {
      if (!state.codesByEmail.has(email)) throw new Refusal(401, "code_expired");
      if (state.codesByEmail.get(email) !== code) {
        throw new Refusal(401, "code_incorrect", { remainingAttempts: 4 });
      }
      state.codesByEmail.delete(email);
      return startSignIn(state, email);
    },
  },
  "/auth/refresh": {
    post({ state, input }) {
      const email = state.emailsByToken.get(input.refreshToken);
      if (!email) throw new Refusal(401, "unauthenticated");
      return startSignIn(state, email);
    },
  },
  "/auth/sign-out": { post: ({ authenticate }) => void authenticate() },
  "/me": {
    get: ({ state, authenticate }) => buildMe(state, authenticate()),
    patch({ state, input: { language, ...changes }, authenticate }) {
      const email = authenticate();
      if (language) state.languagesByEmail.set(email, language);
      Object.assign(findActiveMember(state, email) ?? {}, changes);
      return buildMe(state, email);
    },
  },
  "/me/push-token": { put: ({ authenticate }) => void authenticate() },
  "/organisations": {
    post({ state, input: { name, country, displayName }, authenticate }) {
      const email = authenticate();
      if (findActiveMember(state, email)) throw new Refusal(409, "already_member");
      if (state.members.length > 0) throw new Error("The in-memory server holds one organisation");
      addMember(state, { email, displayName });
      return Object.assign(state.organisation, { name, country });
    },
  },
  "/organisation": {
    patch({ state, input, authorise }) {
      authorise("manage_organisation");
      return Object.assign(state.organisation, input);
    },
  },
};
