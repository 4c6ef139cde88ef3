import type { TokenPair } from "@/api/client";
import type { Me } from "@/api/me";
import type { DeviceServices } from "@/device/device-services";

const TOKENS_KEY = "tokens";
const ME_KEY = "me";

export async function storeTokens(device: DeviceServices, tokens: TokenPair): Promise<void> {
  await device.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export async function storeMe(device: DeviceServices, me: Me): Promise<void> {
  await device.preferences.setItem(ME_KEY, JSON.stringify(me));
}

/** Requires both parts: after a reinstall iOS keeps the tokens, but not the preferences. */
export async function loadSignIn(
  device: DeviceServices,
): Promise<{ tokens: TokenPair; me: Me } | null> {
  const [tokens, me] = await Promise.all([
    device.secureStorage.getItem(TOKENS_KEY),
    device.preferences.getItem(ME_KEY),
  ]);
  return tokens && me ? { tokens: JSON.parse(tokens), me: JSON.parse(me) } : null;
}

export async function eraseSignIn(device: DeviceServices): Promise<void> {
  await device.preferences.removeItem(ME_KEY);
  await device.secureStorage.removeItem(TOKENS_KEY);
}
