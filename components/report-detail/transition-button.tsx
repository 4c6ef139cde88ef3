import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { getLifecycleAction, isForwardTransition, type LifecycleAction } from "@/domain/lifecycle";
import type { Transition } from "@/domain/report-access";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useTranslation } from "@/hooks/use-translation";

const ACTION_ICONS: Record<LifecycleAction, IconName> = {
  inspect: "eye-outline",
  plan: "calendar-outline",
  start: "play",
  complete: "checkmark",
  close: "checkmark-done",
  reject: "close",
  return: "arrow-undo-outline",
  reopen: "refresh",
};

type TransitionButtonProps = {
  transition: Transition;
  isCompact?: boolean;
  onPress: (transition: Transition) => void;
  style?: StyleProp<ViewStyle>;
};

export function TransitionButton({ transition, onPress, ...props }: TransitionButtonProps) {
  const t = useTranslation();
  // On a narrow screen, the label needs the icon's room.
  const hasIcon = !useIsNarrow();
  const action = getLifecycleAction(transition);
  const backwardVariant = action === "reject" ? "secondaryDestructive" : "secondary";
  return (
    <Button
      {...props}
      label={t(`detail.action.${action}`)}
      icon={hasIcon ? ACTION_ICONS[action] : undefined}
      variant={isForwardTransition(transition) ? "primary" : backwardVariant}
      onPress={() => onPress(transition)}
    />
  );
}
