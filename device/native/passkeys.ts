import { create, get, isSupported } from "react-native-passkeys";

import type { PasskeyService, WebAuthnJson } from "@/device/passkeys";

// The library's message is "User cancelled the passkey interaction" on iOS, "UserCancelled" on Android.
const CANCELLATION_PATTERN = /user ?cancelled/i;

async function runCeremony(ceremony: Promise<object | null>): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony;
    return credential && { ...credential };
  } catch (error) {
    if (error instanceof Error && CANCELLATION_PATTERN.test(error.message)) return null;
    throw error;
  }
}

export const passkeys: PasskeyService = {
  isSupported,
  createCredential: (options) => runCeremony(create(options as Parameters<typeof create>[0])),
  getCredential: (options) => runCeremony(get(options as Parameters<typeof get>[0])),
};
