import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useIsOnline } from "@/hooks/use-is-online";
import { useSession } from "@/hooks/use-session";
import { useLanguage } from "@/hooks/use-translation";

export function useUpdateMe() {
  return useMutation({
    mutationFn: useSession((state) => state.updateMe),
    // Each response replaces the whole account, so updates run one after another.
    scope: { id: "me" },
  });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: useSession((state) => state.deleteAccount) });
}

/** Tells the server the app's language, in which it writes e-mails and pushes. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const serverLanguage = useSession((state) => state.signIn?.me.language);
  const updateMe = useSession((state) => state.updateMe);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || !serverLanguage || serverLanguage === language) return;
    // After a failure, the next reconnect or launch tries again.
    updateMe({ language }).catch(() => undefined);
  }, [isOnline, language, serverLanguage, updateMe]);
}
