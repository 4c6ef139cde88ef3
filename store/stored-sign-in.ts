import type { TokenPair } from "@/api/client";
import type { Me } from "@/api/me";
import type { DeviceServices } from "@/device/device-services";

const TOKENS_KEY = "tokens";
const ME_KEY = "me";

export async function storeTokens(device: DeviceServices, tokens: TokenPair): Promise<void> {
  await device.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export async function loadTokens(device: DeviceServices): Promise<TokenPair | null> {
  return JSON.parse((await device.secureStorage.getItem(TOKENS_KEY)) ?? "null");
}

export async function storeMe(device: DeviceServices, me: Me): Promise<void> {
  await device.preferences.setItem(ME_KEY, JSON.stringify(me));
}

export async function loadMe(device: DeviceServices): Promise<Me | null> {
  return JSON.parse((await device.preferences.getItem(ME_KEY)) ?? "null");
}

export async function eraseSignIn(device: DeviceServices): Promise<void> {
  await device.preferences.removeItem(ME_KEY);
  await device.secureStorage.removeItem(TOKENS_KEY);
}
