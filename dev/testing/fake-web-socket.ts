/** Stands in for the global WebSocket; a test plays the server through its methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  static install(): void {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error("No WebSocket has been opened");
    return socket;
  }

  readonly sentMessages: unknown[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code = 1000): void {
    this.onclose?.({ code });
  }

  /** Accepts the connection and confirms the subscription. */
  accept(): void {
    this.onopen?.();
    this.announce([]);
  }

  announce(resources: string[]): void {
    this.onmessage?.({ data: JSON.stringify({ resources, event: null }) });
  }
}
