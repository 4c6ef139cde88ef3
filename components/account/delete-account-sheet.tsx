import { useState } from "react";

import { hasErrorCode } from "@/api/api-error";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ErrorBanner } from "@/components/ui/error-banner";
import { TextField } from "@/components/ui/text-field";
import { useDeleteAccount } from "@/hooks/use-account";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

type DeleteAccountSheetProps = { unsentCount?: number; onClose: () => void };

/** When the server answers that the organisation would go too, it asks again, for its name. */
export function DeleteAccountSheet({ unsentCount = 0, onClose }: DeleteAccountSheetProps) {
  const t = useTranslation();
  const toast = useToast();
  const deletion = useDeleteAccount();
  const organisation = useSession((state) => state.signIn?.me.organisation?.name) ?? "";
  const [deleteOrganisation, setDeleteOrganisation] = useState(false);
  const [typedName, setTypedName] = useState("");
  const [nameError, setNameError] = useState<string>();

  function handleFailure(error: unknown): void {
    if (!hasErrorCode(error, "organisation_deletion_unconfirmed")) return;
    deletion.reset();
    setDeleteOrganisation(true);
  }

  function confirmDeletion(): void {
    if (deleteOrganisation && typedName.trim().toLowerCase() !== organisation.toLowerCase()) {
      setNameError(t("settings.deletion.nameMismatch", { organisation }));
      return;
    }
    // `mutate` callbacks would not run: a successful deletion unmounts this sheet.
    deletion
      .mutateAsync({ deleteOrganisation })
      .then(() => toast.showSuccess(t("settings.deletion.done")), handleFailure);
  }

  const scope = deleteOrganisation ? "organisation" : "account";
  const unsentWarning = unsentCount ? t("settings.deletion.unsent", { count: unsentCount }) : "";
  return (
    <ConfirmSheet
      title={t(`settings.deletion.${scope}.title`, { organisation })}
      description={`${t(`settings.deletion.${scope}.description`)} ${unsentWarning}`.trim()}
      confirmLabel={t(`settings.deletion.${scope}.confirm`)}
      isLoading={deletion.isPending}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <ErrorBanner error={deletion.error} />
      {deleteOrganisation && (
        <TextField
          label={t("settings.deletion.typeName")}
          placeholder={organisation}
          error={nameError}
          value={typedName}
          onChangeText={setTypedName}
          autoCorrect={false}
        />
      )}
    </ConfirmSheet>
  );
}
