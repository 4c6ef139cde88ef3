import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDevice } from "@/hooks/use-device";
import { useTranslation } from "@/hooks/use-translation";

type PermissionSheetProps = {
  title: string;
  description: string;
  cancelLabel?: string;
  onClose: () => void;
};

/** Explains a denied permission, and leads to the system settings that grant it. */
export function PermissionSheet(props: PermissionSheetProps) {
  const t = useTranslation();
  const { system } = useDevice();

  function openSettings(): void {
    props.onClose();
    void system.openSettings();
  }

  return (
    <ConfirmSheet
      {...props}
      confirmLabel={t("common.openSettings")}
      isDestructive={false}
      onConfirm={openSettings}
    />
  );
}
