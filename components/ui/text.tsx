import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { TEXT_STYLES, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";

export type Tone = "text" | "textSecondary" | "primary" | "error" | "warning";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  /** Overrides `tone`, for text on a tint or a fill. */
  color?: string;
};

export function Text({ variant = "body", tone = "text", color, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TEXT_STYLES[variant], { color: color ?? colors[tone] }, style]}
      {...props}
    />
  );
}
