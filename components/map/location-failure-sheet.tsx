import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDevice } from "@/hooks/use-device";
import type { LocationFailure } from "@/hooks/use-location";
import { useTranslation } from "@/hooks/use-translation";

type LocationFailureSheetProps = {
  failure: LocationFailure;
  onRetry: () => void;
  onClose: () => void;
};

export function LocationFailureSheet({ failure, onRetry, onClose }: LocationFailureSheetProps) {
  const t = useTranslation();
  const { system } = useDevice();

  function openSettings(): void {
    onClose();
    void system.openSettings();
  }

  return (
    <ConfirmSheet
      title={t(`map.location.${failure}.title`)}
      description={t(`map.location.${failure}.description`)}
      confirmLabel={t(failure === "denied" ? "common.openSettings" : "common.retry")}
      isDestructive={false}
      onConfirm={failure === "denied" ? openSettings : onRetry}
      onClose={onClose}
    />
  );
}
