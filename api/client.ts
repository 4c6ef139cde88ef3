import axios, { type AxiosInstance, type AxiosResponse, isAxiosError } from "axios";

import { ApiError, convertAxiosError, hasErrorCode } from "@/api/api-error";
import type { Schemas } from "@/domain/types";

const REQUEST_TIMEOUT_MS = 20_000;

export type TokenPair = Schemas["TokenPair"];

/** Rejects with `ApiError`. */
export type PublicClient = AxiosInstance;

/** The client of one sign-in. It adds the bearer token, and refreshes it once on a 401. */
export type ApiClient = AxiosInstance & {
  getAccessToken: () => string;
  /** Concurrent calls share one request. */
  refreshTokens: () => Promise<void>;
};

export type ApiClientOptions = {
  apiUrl: string;
  tokens: TokenPair;
  /** Aborts every request when the sign-in ends. */
  signal?: AbortSignal;
  storeTokens?: (tokens: TokenPair) => Promise<void>;
  onSignInRefused?: () => void;
};

function rejectCaptivePortalPage(response: AxiosResponse): AxiosResponse {
  if (String(response.headers["content-type"]).includes("text/html")) {
    throw new ApiError("unexpected_response", response.status, "Expected JSON, received HTML");
  }
  return response;
}

export function createPublicClient(apiUrl: string, signal?: AbortSignal): PublicClient {
  const client = createAxios(apiUrl, signal);
  client.interceptors.response.use(rejectCaptivePortalPage, (error) => {
    throw convertAxiosError(error);
  });
  return client;
}

function createAxios(baseURL: string, signal?: AbortSignal): AxiosInstance {
  // `indexes: null` repeats a key for each array item, which is the form that FastAPI reads.
  const paramsSerializer = { indexes: null };
  return axios.create({ baseURL, signal, paramsSerializer, timeout: REQUEST_TIMEOUT_MS });
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const publicClient = createPublicClient(options.apiUrl, options.signal);
  const client = createAxios(options.apiUrl, options.signal);
  let tokens = options.tokens;
  let pendingRefresh: Promise<void> | null = null;

  const getAuthorization = () => `Bearer ${tokens.accessToken}`;

  async function requestTokens(): Promise<void> {
    try {
      const body = { refreshToken: tokens.refreshToken };
      const { data } = await publicClient.post<TokenPair>("/auth/refresh", body);
      // Stored before use: using the successor invalidates the previous refresh token.
      await options.storeTokens?.(data);
      tokens = data;
    } catch (error) {
      if (hasErrorCode(error, "unauthenticated")) options.onSignInRefused?.();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  function refreshTokens(): Promise<void> {
    return (pendingRefresh ??= requestTokens());
  }

  client.interceptors.request.use((config) => {
    config.headers.Authorization = getAuthorization();
    return config;
  });
  client.interceptors.response.use(rejectCaptivePortalPage, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) throw convertAxiosError(error);
    const { config } = error.response;
    if (config.headers.Authorization === getAuthorization()) await refreshTokens();
    config.headers.Authorization = getAuthorization();
    return publicClient.request(config);
  });

  return Object.assign(client, { getAccessToken: () => tokens.accessToken, refreshTokens });
}
