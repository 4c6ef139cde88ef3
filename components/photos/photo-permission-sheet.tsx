import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDevice } from "@/hooks/use-device";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { useTranslation } from "@/hooks/use-translation";

/** Explains a denied camera or gallery permission; nothing while none is denied. */
export function PhotoPermissionSheet({ capture }: { capture: PhotoCapture }) {
  const t = useTranslation();
  const { system } = useDevice();
  const { deniedSource, clearDeniedSource } = capture;
  if (!deniedSource) return null;

  function openSettings(): void {
    clearDeniedSource();
    void system.openSettings();
  }

  return (
    <ConfirmSheet
      title={t(`editor.permission.${deniedSource}.title`)}
      description={t(`editor.permission.${deniedSource}.description`)}
      confirmLabel={t("common.openSettings")}
      cancelLabel={t("editor.permission.skip")}
      isDestructive={false}
      onConfirm={openSettings}
      onClose={clearDeniedSource}
    />
  );
}
