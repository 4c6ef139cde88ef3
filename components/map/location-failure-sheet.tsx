import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { PermissionSheet } from "@/components/ui/permission-sheet";
import type { LocationFailure } from "@/hooks/use-location";
import { useTranslation } from "@/hooks/use-translation";

type LocationFailureSheetProps = {
  failure: LocationFailure;
  onRetry: () => void;
  onClose: () => void;
};

export function LocationFailureSheet({ failure, onRetry, onClose }: LocationFailureSheetProps) {
  const t = useTranslation();
  const sheetProps = {
    title: t(`map.location.${failure}.title`),
    description: t(`map.location.${failure}.description`),
    onClose,
  };

  if (failure === "denied") return <PermissionSheet {...sheetProps} />;
  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={t("common.retry")}
      isDestructive={false}
      onConfirm={onRetry}
    />
  );
}
