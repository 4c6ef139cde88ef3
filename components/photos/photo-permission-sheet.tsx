import { PermissionSheet } from "@/components/ui/permission-sheet";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { useTranslation } from "@/hooks/use-translation";

/** Explains a denied camera or gallery permission; nothing while none is denied. */
export function PhotoPermissionSheet({ capture }: { capture: PhotoCapture }) {
  const t = useTranslation();
  const { deniedSource, clearDeniedSource } = capture;
  if (!deniedSource) return null;

  return (
    <PermissionSheet
      title={t(`editor.permission.${deniedSource}.title`)}
      description={t(`editor.permission.${deniedSource}.description`)}
      cancelLabel={t("editor.permission.skip")}
      onClose={clearDeniedSource}
    />
  );
}
