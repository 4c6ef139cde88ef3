import axios from "axios";

import { createApiClient } from "@/api/client";
import { createInMemoryServer } from "@/dev/in-memory-server/server";
import { createFaultyNetwork, type Fault } from "@/dev/testing/faulty-network";

function createClientWithExpiredToken() {
  const server = createInMemoryServer();
  const network = createFaultyNetwork(server.adapter);
  axios.defaults.adapter = network.adapter;
  const tokens = server.issueTokens("sanne");
  network.expiredTokens.add(tokens.accessToken);
  const storeTokens = jest.fn().mockResolvedValue(undefined);
  const onSignInRefused = jest.fn();
  return {
    api: createApiClient({ apiUrl: "https://berm.example", tokens, storeTokens, onSignInRefused }),
    server,
    network,
    tokens,
    storeTokens,
    onSignInRefused,
    countRefreshes: () => network.requests.filter(({ url }) => url === "/auth/refresh").length,
    setRefreshFault(fault: Fault | undefined) {
      network.getFault = ({ url }) => (url === "/auth/refresh" ? fault : undefined);
    },
  };
}

test("parallel 401s share one refresh", async () => {
  const { api, countRefreshes } = createClientWithExpiredToken();

  const responses = await Promise.all([api.get("/me"), api.get("/me"), api.get("/me")]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(countRefreshes()).toBe(1);
});

test("a 401 that arrives after the refresh does not refresh again", async () => {
  const { api, network, countRefreshes } = createClientWithExpiredToken();
  const fastRequest = api.get("/me");
  network.delayResponse = async ({ url }) => void (url === "/reports" && (await fastRequest));

  await api.get("/reports", { params: {} });

  expect(countRefreshes()).toBe(1);
});

test("the request after a lost refresh response succeeds", async () => {
  const { api, setRefreshFault } = createClientWithExpiredToken();
  setRefreshFault("lost_response");
  await expect(api.get("/me")).rejects.toMatchObject({ code: "network_unreachable" });
  setRefreshFault(undefined);

  const response = await api.get("/me");

  expect(response.status).toBe(200);
});

test.each<Fault>([
  "lost_response",
  "timeout",
  "captive_portal",
  { status: 503, code: "service_unavailable" },
])("a refresh that meets %j keeps the sign-in", async (fault) => {
  const { api, setRefreshFault, onSignInRefused, storeTokens } = createClientWithExpiredToken();
  setRefreshFault(fault);

  await expect(api.get("/me")).rejects.toThrow();

  expect(onSignInRefused).not.toHaveBeenCalled();
  expect(storeTokens).not.toHaveBeenCalled();
});

test("a refused refresh token ends the sign-in once", async () => {
  const { api, server, onSignInRefused } = createClientWithExpiredToken();
  server.revokeTokens();

  await Promise.allSettled([api.get("/me"), api.get("/me")]);

  expect(onSignInRefused).toHaveBeenCalledTimes(1);
});

test("tokens that could not be stored are not used", async () => {
  const { api, tokens, storeTokens } = createClientWithExpiredToken();
  storeTokens.mockRejectedValue(new Error("The keychain is locked"));

  await expect(api.get("/me")).rejects.toThrow("The keychain is locked");

  expect(api.getAccessToken()).toBe(tokens.accessToken);
});
