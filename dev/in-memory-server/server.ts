import type { AxiosAdapter } from "axios";

import type { TokenPair } from "@/api/client";
import { routeRequest } from "@/dev/in-memory-server/router";
import { addMember, createServerState, startSignIn } from "@/dev/in-memory-server/state";
import { buildResponse, type NetworkRequest } from "@/dev/testing/faulty-network";

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;

function parseInput({ data, params }: NetworkRequest): object {
  if (data instanceof FormData) return Object.fromEntries(data as unknown as Iterable<string[]>);
  return data ? JSON.parse(data) : { ...params };
}

/**
 * The API's core routes for one organisation, as an axios adapter, for tests that control time or
 * render screens. `e2e/contract.test.ts` holds it and the real server to the same behaviour.
 */
export function createInMemoryServer() {
  const state = createServerState();

  const adapter: AxiosAdapter = async (request) => {
    const { status, body } = routeRequest(state, {
      method: String(request.method),
      path: String(request.url),
      authorization: String(request.headers.Authorization),
      input: parseInput(request),
    });
    const response = buildResponse(request, status, body);
    return { ...response, headers: { ...response.headers, date: new Date().toUTCString() } };
  };

  /** Signs the member in. An unknown `userId` becomes a new admin. */
  function issueTokens(userId: string): TokenPair {
    const member =
      state.members.find(({ id }) => id === userId) ?? addMember(state, { id: userId });
    return startSignIn(state, member.email);
  }

  const revokeTokens = () => state.emailsByToken.clear();
  return { ...state.reports, state, adapter, issueTokens, revokeTokens };
}
