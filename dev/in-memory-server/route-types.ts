import type { ServerState } from "@/dev/in-memory-server/state";
import type { Permission, Schemas } from "@/domain/types";
import type { paths } from "@/generated/api";

export type RouteRequest<Input> = {
  state: ServerState;
  /** The path's parameter, or "" without one. */
  id: string;
  /** The body's fields and the query parameters. */
  input: Input;
  /** Returns the caller's e-mail address, or refuses the request. */
  authenticate: () => string;
  /** Returns the calling member, or refuses the request. */
  authorise: (permission?: Permission) => Schemas["CurrentUserResponse"];
};

type Body<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? Content[keyof Content]
  : unknown;
type Query<Operation> = Operation extends { parameters: { query?: infer Parameters } }
  ? [NonNullable<Parameters>] extends [never]
    ? unknown
    : NonNullable<Parameters>
  : unknown;
type Success<Responses> = Responses[keyof Responses & (200 | 201)];
type Output<Operation> = Operation extends { responses: infer Responses }
  ? [Success<Responses>] extends [never]
    ? void
    : Success<Responses> extends { content: infer Content }
      ? Content[keyof Content]
      : never
  : never;

/** Handlers by path and method, checked against the real server's OpenAPI types. */
export type Routes = {
  [Path in keyof paths]?: {
    [Method in keyof paths[Path]]?: (
      request: RouteRequest<Body<paths[Path][Method]> & Query<paths[Path][Method]>>,
    ) => Output<paths[Path][Method]>;
  };
};
