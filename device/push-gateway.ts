/** `reportId` is null for a push about several reports. */
export type PushTarget = { reportId: string | null };

export type PushGateway = {
  /** Asks for permission when undetermined; null when it is denied or push is unavailable. */
  requestToken: () => Promise<string | null>;
  /** Hands `token` to the server as this sign-in's push address. */
  register: (token: string) => Promise<void>;
  /** Calls `handler` for each opened push, including the one that launched the app. */
  onOpen: (handler: (target: PushTarget) => void) => () => void;
};

/** `sendToken` makes the API request of the current sign-in. */
export type PushGatewayFactory = (sendToken: (token: string) => Promise<void>) => PushGateway;
