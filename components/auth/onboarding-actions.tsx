import { type ReactNode, useState } from "react";

import { DeleteAccountSheet } from "@/components/account/delete-account-sheet";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { useRefreshMe } from "@/hooks/use-onboarding";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

/** What an account without a membership can do instead; `children` is an optional first row. */
export function OnboardingActions({ children }: { children?: ReactNode }) {
  const t = useTranslation();
  const toast = useToast();
  const signOut = useSession((state) => state.signOut);
  const refreshMe = useRefreshMe();
  const [isDeleting, setIsDeleting] = useState(false);

  function checkAgain(): void {
    refreshMe.mutate(undefined, {
      onSuccess: () => toast.showSuccess(t("auth.onboarding.checked")),
      onError: toast.showError,
    });
  }

  return (
    <>
      <ListGroup title={t("auth.onboarding.otherOptions")}>
        {children}
        <ListRow
          icon="refresh-outline"
          tint="blue"
          title={t("auth.onboarding.checkAgain")}
          trailing={null}
          onPress={checkAgain}
        />
        <ListRow
          icon="log-out-outline"
          tint="slate"
          title={t("auth.onboarding.useOtherAddress")}
          trailing={null}
          onPress={() => void signOut().catch(toast.showError)}
        />
        <ListRow
          icon="trash-outline"
          isDestructive
          title={t("settings.deletion.action")}
          onPress={() => setIsDeleting(true)}
        />
      </ListGroup>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
