import { ACCOUNT_ROUTES } from "@/dev/in-memory-server/account-routes";
import { DASHBOARD_ROUTES } from "@/dev/in-memory-server/dashboard-routes";
import { EXPORT_ROUTES } from "@/dev/in-memory-server/export-routes";
import { PROJECT_ROUTES } from "@/dev/in-memory-server/project-routes";
import { checkPermitted, Refusal } from "@/dev/in-memory-server/refusal";
import { REPORT_ROUTES } from "@/dev/in-memory-server/report-routes";
import type { RouteRequest } from "@/dev/in-memory-server/route-types";
import { findActiveMember, type ServerState } from "@/dev/in-memory-server/state";
import { TEAM_ROUTES } from "@/dev/in-memory-server/team-routes";
import { hasPermission } from "@/domain/permissions";
import type { Permission } from "@/domain/types";

/** `method` is in lower case. */
export type ServerRequest = { method: string; path: string; authorization: string; input: object };
/** `body` is JSON text, the bytes of a CSV file, or absent. */
export type ServerResponse = { status: number; body?: string | Buffer };

const ROUTES = Object.entries({
  ...ACCOUNT_ROUTES,
  ...TEAM_ROUTES,
  ...REPORT_ROUTES,
  ...PROJECT_ROUTES,
  ...DASHBOARD_ROUTES,
  ...EXPORT_ROUTES,
}).map(([template, handlers]) => ({
  pattern: new RegExp(`^${template.replace(/\{\w+\}/, "([^/]+)")}$`),
  handlers: handlers as Partial<Record<string, (request: RouteRequest<object>) => unknown>>,
}));

function callHandler(state: ServerState, request: ServerRequest): unknown {
  function authenticate(): string {
    const email = state.emailsByToken.get(request.authorization.replace("Bearer ", ""));
    if (!email) throw new Refusal(401, "unauthenticated");
    return email;
  }

  function authorise(permission?: Permission) {
    const member = findActiveMember(state, authenticate());
    if (!member) throw new Refusal(403, "membership_required");
    checkPermitted(!permission || hasPermission(member.role, permission));
    return member;
  }

  for (const { pattern, handlers } of ROUTES) {
    const match = pattern.exec(request.path);
    const handler = handlers[request.method];
    if (!match || !handler) continue;
    return handler({ state, id: match[1] ?? "", input: request.input, authenticate, authorise });
  }
  throw new Refusal(404, "not_found");
}

export function routeRequest(state: ServerState, request: ServerRequest): ServerResponse {
  try {
    const output = callHandler(state, request);
    if (output === undefined) return { status: 204 };
    return { status: 200, body: Buffer.isBuffer(output) ? output : JSON.stringify(output) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { status, code, message, details } = error;
    return { status, body: JSON.stringify({ code, message, details }) };
  }
}
