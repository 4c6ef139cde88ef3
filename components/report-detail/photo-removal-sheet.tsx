import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ErrorBanner } from "@/components/ui/error-banner";
import { useReportEdit } from "@/hooks/use-report-edit";
import { useTranslation } from "@/hooks/use-translation";

type PhotoRemovalSheetProps = {
  reportClientId: string;
  photoClientId: string;
  onRemoved: () => void;
  onClose: () => void;
};

export function PhotoRemovalSheet({ photoClientId, onRemoved, ...props }: PhotoRemovalSheetProps) {
  const t = useTranslation();
  const edit = useReportEdit(props.reportClientId);
  return (
    <ConfirmSheet
      title={t("detail.photos.removeTitle")}
      description={t("detail.photos.removeDescription")}
      confirmLabel={t("detail.photos.removeConfirm")}
      isLoading={edit.isPending}
      onConfirm={() => edit.mutate({ removedPhotoIds: [photoClientId] }, { onSuccess: onRemoved })}
      onClose={props.onClose}
    >
      <ErrorBanner error={edit.error} />
    </ConfirmSheet>
  );
}
