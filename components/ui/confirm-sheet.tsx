import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useTranslation } from "@/hooks/use-translation";

type ConfirmSheetProps = {
  title: string;
  /** Names the consequence. */
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({ isDestructive = true, onClose, ...props }: ConfirmSheetProps) {
  const t = useTranslation();
  const buttons = (
    <>
      <Button
        label={props.confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        isLoading={props.isLoading}
        onPress={props.onConfirm}
      />
      <Button
        label={props.cancelLabel ?? t("common.cancel")}
        variant="secondary"
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title={props.title} description={props.description} onClose={onClose} footer={buttons}>
      {props.children}
    </Sheet>
  );
}
