import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { requestCode, verifyCode } from "@/api/auth";
import { createPublicClient, type PublicClient, type TokenPair } from "@/api/client";
import { fetchSignInOptions, verifyPasskey } from "@/api/passkeys";
import { useDevice } from "@/hooks/use-device";
import { useSession } from "@/hooks/use-session";
import { useLanguage } from "@/hooks/use-translation";

/** Takes the e-mail address. */
export function useRequestCode() {
  const { apiUrl } = useDevice();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) => requestCode(createPublicClient(apiUrl), { email, language }),
  });
}

/** Exchanges a credential that works once for tokens, and starts the sign-in with them. */
export function useOneTimeSignIn<Input>(
  requestTokens: (client: PublicClient, input: Input) => Promise<TokenPair>,
) {
  const { apiUrl } = useDevice();
  const startSignIn = useSession((state) => state.startSignIn);
  // A retry after a failed `startSignIn` cannot ask for the tokens again.
  const tokensRef = useRef<TokenPair>(null);
  return useMutation({
    mutationFn: async (input: Input) => {
      const tokens = tokensRef.current ?? (await requestTokens(createPublicClient(apiUrl), input));
      tokensRef.current = tokens;
      await startSignIn(tokens);
    },
  });
}

/** Takes the code that was sent to `email`, and starts the sign-in. */
export function useVerifyCode(email: string) {
  return useOneTimeSignIn((client, code: string) => verifyCode(client, { email, code }));
}

/** Succeeds without signing in when the user cancels the system's prompt. */
export function usePasskeySignIn() {
  const { apiUrl, passkeys } = useDevice();
  const startSignIn = useSession((state) => state.startSignIn);
  return useMutation({
    mutationFn: async () => {
      const client = createPublicClient(apiUrl);
      const { challengeId, options } = await fetchSignInOptions(client);
      const credential = await passkeys.getCredential(options);
      if (credential) await startSignIn(await verifyPasskey(client, { challengeId, credential }));
    },
  });
}
