import type { ApiClient } from "@/api/client";
import type { Schemas } from "@/domain/types";

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export type LiveResource = Schemas["LiveMessage"]["resources"][number];

export type LiveCallbacks = {
  /** Messages before this call are lost, so the caller catches up by fetching. */
  onSubscribed: () => void;
  onChange: (resources: LiveResource[]) => void;
};

export type LiveClient = {
  /** Opens a socket, in place of the current one: that may have died unnoticed. */
  connect: () => void;
  disconnect: () => void;
};

/** Jitter keeps the phones from all returning at once after a server restart. */
function getReconnectDelay(failureCount: number): number {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function createLiveClient(api: ApiClient, callbacks: LiveCallbacks): LiveClient {
  const url = api.getUri({ url: "/live" }).replace(/^http/, "ws");
  let currentSocket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    const socket = currentSocket;
    currentSocket = null;
    socket?.close();
  }

  function connect(): void {
    disconnect();
    const socket = new WebSocket(url);
    currentSocket = socket;
    let isSubscribed = false;

    socket.onopen = () => {
      // React Native on Android ignores `close` while a socket is connecting, and still opens it.
      if (socket !== currentSocket) return socket.close();
      socket.send(JSON.stringify({ accessToken: api.getAccessToken() }));
    };
    socket.onmessage = ({ data }) => {
      if (socket !== currentSocket) return;
      const message: Schemas["LiveMessage"] = JSON.parse(data);
      if (isSubscribed) return callbacks.onChange(message.resources);
      isSubscribed = true;
      failureCount = 0;
      callbacks.onSubscribed();
    };
    socket.onclose = async ({ code }) => {
      if (socket === currentSocket && code === UNAUTHENTICATED_CLOSE_CODE) {
        // A refusal ends the sign-in; after any other failure the next socket gets 4401 again.
        await api.refreshTokens().catch(() => undefined);
      }
      if (socket !== currentSocket) return;
      reconnectTimer = setTimeout(connect, getReconnectDelay(failureCount++));
    };
  }

  return { connect, disconnect };
}
