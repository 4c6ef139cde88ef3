import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useTranslation } from "@/hooks/use-translation";

type DiscardSheetProps = { isNew: boolean; onConfirm: () => void; onCancel: () => void };

export function DiscardSheet({ isNew, onConfirm, onCancel }: DiscardSheetProps) {
  const t = useTranslation();
  return (
    <ConfirmSheet
      title={t(isNew ? "editor.discard.newTitle" : "editor.discard.editTitle")}
      description={t(isNew ? "editor.discard.newDescription" : "editor.discard.editDescription")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("editor.discard.keepEditing")}
      onConfirm={onConfirm}
      onClose={onCancel}
    />
  );
}
