import { useState } from "react";

import { ApiError } from "@/api/api-error";
import type { Passkey } from "@/api/passkeys";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorBanner } from "@/components/ui/error-banner";
import { StackHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { QueryContent } from "@/components/ui/query-content";
import { ScrollScreen } from "@/components/ui/screen";
import { useDevice } from "@/hooks/use-device";
import { useFormatters } from "@/hooks/use-formatters";
import { useAddPasskey, usePasskeys, useRemovePasskey } from "@/hooks/use-passkeys";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

function PasskeyRow({ passkey }: { passkey: Passkey }) {
  const t = useTranslation();
  const { formatInstant } = useFormatters();
  const removal = useRemovePasskey();
  const [isConfirming, setIsConfirming] = useState(false);
  const time = formatInstant(passkey.createdAt);
  return (
    <>
      <ListRow
        icon="finger-print-outline"
        title={t("settings.passkeys.added", { time })}
        description={
          passkey.lastUsedAt
            ? t("settings.passkeys.lastUsed", { time: formatInstant(passkey.lastUsedAt) })
            : t("settings.passkeys.neverUsed")
        }
        trailing={
          <IconButton
            icon="trash-outline"
            label={t("settings.passkeys.removeLabel", { time })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("settings.passkeys.removeTitle")}
          description={t("settings.passkeys.removeDescription")}
          confirmLabel={t("settings.passkeys.remove")}
          isLoading={removal.isPending}
          onConfirm={() => removal.mutate(passkey.id)}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorBanner error={removal.error} />
        </ConfirmSheet>
      )}
    </>
  );
}

export function PasskeysScreen() {
  const t = useTranslation();
  const toast = useToast();
  const isSupported = useDevice().passkeys.isSupported();
  const query = usePasskeys();
  const addition = useAddPasskey();

  function addPasskey(): void {
    addition.mutate(undefined, {
      onSuccess: (passkey) => passkey && toast.showSuccess(t("settings.passkeys.addedToast")),
      onError: (error) =>
        error instanceof ApiError
          ? toast.showError(error)
          : toast.showNotice(t("settings.passkeys.refusedByPhone")),
    });
  }

  const addButton = (
    <Button
      label={t("settings.passkeys.add")}
      icon="add"
      isLoading={addition.isPending}
      onPress={addPasskey}
    />
  );
  return (
    <ScrollScreen
      header={<StackHeader title={t("settings.passkeys.title")} isBusy={query.isRefetching} />}
      footer={isSupported && addButton}
      onRefresh={query.refetch}
    >
      {!isSupported && (
        <Banner icon="information-circle-outline" message={t("settings.passkeys.unsupported")} />
      )}
      <QueryContent query={query}>
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState
              icon="finger-print-outline"
              title={t("settings.passkeys.emptyTitle")}
              description={t("settings.passkeys.emptyDescription")}
            />
          ) : (
            <ListGroup>
              {passkeys.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </ListGroup>
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
