/** WebAuthn options or a credential, in the JSON form that the server sends and receives. */
export type WebAuthnJson = Record<string, unknown>;

/** Both ceremonies resolve to null when the user cancels. */
export type PasskeyService = {
  isSupported: () => boolean;
  createCredential: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
  getCredential: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
};
