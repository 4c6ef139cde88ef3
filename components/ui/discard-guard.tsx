import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useTranslation } from "@/hooks/use-translation";

/** Asks before the close button, the back button or the back gesture discards a form's input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t("editor.discard.editTitle")}
      description={t("common.discardDescription")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("editor.discard.keepEditing")}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
