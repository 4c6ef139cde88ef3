import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

export type NetworkRequest = InternalAxiosRequestConfig;

export type Fault =
  | "dropped_request"
  | "lost_response"
  | "timeout"
  | "captive_portal"
  | { status: number; code: string };

export type FaultyNetwork = {
  adapter: AxiosAdapter;
  /** Selects the fault for each request. Assign to it. */
  getFault: (request: NetworkRequest) => Fault | undefined;
  /** Runs between the server's answer and its delivery. Assign to it. */
  delayResponse: (request: NetworkRequest) => Promise<void> | void;
  requests: NetworkRequest[];
  /** What the server answered, including the responses that were then lost. */
  serverResponses: AxiosResponse[];
  /** The server receives an invalid token in place of each of these. */
  expiredTokens: Set<string>;
  /** Resolves when no request is with the server. */
  waitForServer: () => Promise<unknown>;
};

export function isWrite(request: NetworkRequest): boolean {
  return request.method !== "get" && !request.url?.startsWith("/auth/");
}

export function buildResponse(request: NetworkRequest, status: number, data: unknown) {
  const headers = { "content-type": "application/json" };
  return { config: request, status, statusText: "", headers, data } as AxiosResponse;
}

/** Puts faults between a phone and `server`, which must resolve for every status. */
export function createFaultyNetwork(server: AxiosAdapter): FaultyNetwork {
  const serverCalls: Promise<AxiosResponse>[] = [];

  async function callServer(request: NetworkRequest): Promise<AxiosResponse> {
    const headers = request.headers.concat();
    const token = String(headers.Authorization).replace("Bearer ", "");
    if (network.expiredTokens.has(token)) headers.Authorization = "Bearer expired";
    // Without the signal, a request that has left the phone arrives even if the app is killed.
    const call = server({ ...request, headers, signal: undefined, validateStatus: null });
    serverCalls.push(call);
    const response = { ...(await call), config: request };
    // A token issued within the same second as an expired one is the same string, and valid.
    if (request.url === "/auth/refresh" && response.status === 200) {
      network.expiredTokens.delete(JSON.parse(response.data).accessToken);
    }
    // A copy, because axios parses the delivered response in place.
    network.serverResponses.push({ ...response });
    await network.delayResponse(request);
    return response;
  }

  async function transmit(request: NetworkRequest): Promise<AxiosResponse> {
    const fault = network.getFault(request);
    if (!fault) return callServer(request);
    if (typeof fault === "object") {
      return buildResponse(request, fault.status, { code: fault.code, message: "", details: {} });
    }
    if (fault === "captive_portal") {
      const page = buildResponse(request, 200, "<html>Accept the terms</html>");
      return { ...page, headers: { "content-type": "text/html" } };
    }
    if (fault === "lost_response") await callServer(request);
    const code = fault === "timeout" ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
    throw new AxiosError(fault, code, request);
  }

  const network: FaultyNetwork = {
    getFault: () => undefined,
    delayResponse: () => undefined,
    requests: [],
    serverResponses: [],
    expiredTokens: new Set(),
    waitForServer: () => Promise.allSettled(serverCalls),
    async adapter(request) {
      network.requests.push(request);
      const response = await transmit(request);
      if (response.status < 400) return response;
      throw new AxiosError(`Status ${response.status}`, undefined, request, undefined, response);
    },
  };
  return network;
}
