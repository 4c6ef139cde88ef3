export type BufferedChannel<Message> = {
  publish: (message: Message) => void;
  subscribe: (handler: (message: Message) => void) => () => void;
};

/** Holds messages until there is a subscriber, as a phone holds the link that launched the app. */
export function createBufferedChannel<Message>(): BufferedChannel<Message> {
  const handlers = new Set<(message: Message) => void>();
  const pendingMessages: Message[] = [];
  return {
    publish: (message) => {
      if (handlers.size === 0) pendingMessages.push(message);
      handlers.forEach((handler) => handler(message));
    },
    subscribe: (handler) => {
      handlers.add(handler);
      pendingMessages.splice(0).forEach((message) => handler(message));
      return () => void handlers.delete(handler);
    },
  };
}
