export type ConnectivityService = {
  /** Calls `listener` with the current state and with each change, until unsubscribed. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};
