import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from "@simplewebauthn/browser";
import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from "@simplewebauthn/browser";

import type { PasskeyService, WebAuthnJson } from "@/device/passkeys";

async function runCeremony(ceremony: Promise<object>): Promise<WebAuthnJson | null> {
  try {
    return { ...(await ceremony) };
  } catch (error) {
    if (error instanceof Error && error.name === "NotAllowedError") return null;
    throw error;
  }
}

export const passkeys: PasskeyService = {
  isSupported: browserSupportsWebAuthn,
  createCredential: (options) => {
    const optionsJSON = options as unknown as PublicKeyCredentialCreationOptionsJSON;
    return runCeremony(startRegistration({ optionsJSON }));
  },
  getCredential: (options) => {
    const optionsJSON = options as unknown as PublicKeyCredentialRequestOptionsJSON;
    return runCeremony(startAuthentication({ optionsJSON }));
  },
};
