import { createBufferedChannel } from "@/dev/stand-ins/buffered-channel";
import type { PushGatewayFactory, PushTarget } from "@/device/push-gateway";

export type FakePush = {
  createPushGateway: PushGatewayFactory;
  openPush: (target: PushTarget) => void;
  registeredTokens: string[];
};

/** A null `deviceToken` stands for a denied permission. */
export function createFakePush(deviceToken: string | null): FakePush {
  const openedPushes = createBufferedChannel<PushTarget>();
  const registeredTokens: string[] = [];
  return {
    registeredTokens,
    openPush: openedPushes.publish,
    createPushGateway: (sendToken) => ({
      requestToken: async () => deviceToken,
      register: async (token) => {
        await sendToken(token);
        registeredTokens.push(token);
      },
      onOpen: openedPushes.subscribe,
    }),
  };
}
