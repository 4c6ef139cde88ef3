import { countCodePoints, isStorableText } from "@/domain/text-rules";
import type { Translate } from "@/locales/translate";

/** Returns why the server would refuse a comment or a note, if it would. */
export function getTextError(t: Translate, text: string, maxLength: number): string | undefined {
  if (!isStorableText(text)) return t("editor.error.unsupportedCharacter");
  if (countCodePoints(text.trim()) > maxLength)
    return t("editor.error.tooLong", { max: maxLength });
  return undefined;
}
