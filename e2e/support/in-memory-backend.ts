import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer as readBuffer } from "node:stream/consumers";

import { routeRequest, type ServerRequest } from "@/dev/in-memory-server/router";
import {
  addMember,
  createServerState,
  type ServerState,
  startSignIn,
} from "@/dev/in-memory-server/state";
import type { Backend } from "@/e2e/support/backend";

async function parseInput(request: IncomingMessage, url: URL): Promise<object> {
  const bytes = new Uint8Array(await readBuffer(request));
  const contentType = request.headers["content-type"] ?? "";
  const body = new Response(bytes, { headers: { "content-type": contentType } });
  if (contentType.startsWith("multipart/")) {
    return Object.fromEntries((await body.formData()) as unknown as Iterable<string[]>);
  }
  if (bytes.length > 0) return body.json();
  const parameters = [...url.searchParams];
  return Object.fromEntries(
    parameters.map(([key, text]) => [key, /^\d+$/.test(text) ? Number(text) : text]),
  );
}

/** The fixture routes of the real development server that the helpers in this directory call. */
function routeFixtureRequest(state: ServerState, { path, input }: ServerRequest) {
  const { to, email = "" } = input as { to?: string; email?: string };
  const outputsByPath: Record<string, () => unknown> = {
    "/dev/organisations": () => state.organisation.id,
    [`/dev/organisations/${state.organisation.id}/members`]: () => addMember(state, input),
    "/dev/sign-ins": () => startSignIn(state, email),
    "/dev/mail": () => state.mail.filter((mail) => mail.to === to),
    "/dev/photos/0": () => "The in-memory server does not decode images",
  };
  const getOutput = outputsByPath[path];
  return getOutput && { status: 200, body: JSON.stringify(getOutput()) };
}

/** Serves a new in-memory server over HTTP, on a free port. */
export async function startInMemoryBackend(): Promise<Backend> {
  const state = createServerState();
  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? "", "http://localhost");
    const serverRequest = {
      method: String(request.method).toLowerCase(),
      path: url.pathname,
      authorization: request.headers.authorization ?? "",
      input: await parseInput(request, url),
    };
    const { status, body } =
      routeFixtureRequest(state, serverRequest) ?? routeRequest(state, serverRequest);
    response.writeHead(status, { connection: "close" }).end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: async () => void (await once(server.close(), "close")),
  };
}
