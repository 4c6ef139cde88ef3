import type { AxiosAdapter } from "axios";

import type { TokenPair } from "@/api/client";
import { createReportStore, Refusal } from "@/dev/in-memory-server/report-store";
import * as writes from "@/dev/in-memory-server/report-writes";
import { buildResponse, type NetworkRequest } from "@/dev/testing/faulty-network";

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;

const WRITE_ROUTES = {
  "post /reports": writes.createReport,
  "patch /reports/{id}": writes.updateReport,
  "post /reports/{id}/status": writes.changeStatus,
  "post /reports/{id}/comments": writes.addComment,
  "post /reports/{id}/photos": writes.addPhoto,
  "delete /photos/{id}": writes.removePhoto,
};
const UUID_PATTERN = /[0-9a-f-]{36}/;

function parseBody({ data, params }: NetworkRequest) {
  if (data instanceof FormData) return Object.fromEntries(data as unknown as Iterable<string[]>);
  return data ? JSON.parse(data) : params;
}

/**
 * The routes that syncing uses, as an axios adapter, for tests that control time. It checks no
 * permissions. `e2e/sync-convergence.test.ts` holds it and the real server to the same property.
 */
export function createInMemoryServer() {
  const store = createReportStore();
  const userIdsByToken = new Map<string, string>();
  let tokenCount = 0;

  function issueTokens(userId: string): TokenPair {
    const tokens = { accessToken: `access-${++tokenCount}`, refreshToken: `refresh-${tokenCount}` };
    Object.values(tokens).forEach((token) => userIdsByToken.set(token, userId));
    return tokens;
  }

  function authenticate(token: string): string {
    const userId = userIdsByToken.get(token);
    if (!userId) throw new Refusal(401, "unauthenticated");
    return userId;
  }

  function handleRequest(request: NetworkRequest): unknown {
    const id = UUID_PATTERN.exec(request.url ?? "")?.[0];
    const route = `${request.method} ${request.url?.replace(UUID_PATTERN, "{id}")}`;
    const body = parseBody(request);
    if (route === "get /health") return null;
    if (route === "post /auth/refresh") return issueTokens(authenticate(body.refreshToken));

    const userId = authenticate(String(request.headers.Authorization).replace("Bearer ", ""));
    if (route === "post /auth/sign-out") return null;
    if (route === "get /me") return { user: { id: userId } };
    if (route === "get /reports") return store.readFeedPage(body);
    if (route === "get /reports/{id}") return store.getReport(id);
    const write = WRITE_ROUTES[route as keyof typeof WRITE_ROUTES];
    if (!write) throw new Refusal(404, "not_found");
    return store.applyOnce(body.clientId, () => write({ store, userId, id, body }));
  }

  const adapter: AxiosAdapter = async (request) => {
    try {
      const data = handleRequest(request);
      const response = buildResponse(request, data ? 200 : 204, JSON.stringify(data));
      return { ...response, headers: { ...response.headers, date: new Date().toUTCString() } };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return buildResponse(request, error.status, { code: error.code, message: "", details: {} });
    }
  };

  return { ...store, adapter, issueTokens, revokeTokens: () => userIdsByToken.clear() };
}
