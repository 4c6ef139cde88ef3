import { useState } from "react";

import { DeleteAccountSheet } from "@/components/account/delete-account-sheet";
import { Banner } from "@/components/ui/banner";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { useSession } from "@/hooks/use-session";
import { useUnsentCount } from "@/hooks/use-sync-status";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

export function ExitGroup() {
  const t = useTranslation();
  const toast = useToast();
  const signOut = useSession((state) => state.signOut);
  const unsentCount = useUnsentCount();
  const [openSheet, setOpenSheet] = useState<"signOut" | "deletion" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          tint="slate"
          title={t("settings.signOut.action")}
          trailing={null}
          onPress={() => setOpenSheet("signOut")}
        />
        <ListRow
          icon="trash-outline"
          isDestructive
          title={t("settings.deletion.action")}
          onPress={() => setOpenSheet("deletion")}
        />
      </ListGroup>
      {openSheet === "signOut" && (
        <ConfirmSheet
          title={t("settings.signOut.title")}
          description={t("settings.signOut.description")}
          confirmLabel={t("settings.signOut.action")}
          isDestructive={false}
          onConfirm={() => void signOut().catch(toast.showError)}
          onClose={closeSheet}
        >
          {unsentCount > 0 && (
            <Banner
              icon="cloud-upload-outline"
              message={t("settings.signOut.unsent", { count: unsentCount })}
            />
          )}
        </ConfirmSheet>
      )}
      {openSheet === "deletion" && (
        <DeleteAccountSheet unsentCount={unsentCount} onClose={closeSheet} />
      )}
    </>
  );
}
