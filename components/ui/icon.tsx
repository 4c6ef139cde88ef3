import Ionicons from "@expo/vector-icons/Ionicons";

import type { Tone } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, tone = "text", color }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
