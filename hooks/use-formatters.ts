import { createFormatters, type Formatters } from "@/domain/formatters";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useNow } from "@/hooks/use-now";
import { useLanguage } from "@/hooks/use-translation";

/** Formats in the user's language and the organisation's time zone. */
export function useFormatters(): Formatters {
  const { organisation } = useCurrentMember();
  return createFormatters(useLanguage(), organisation.timeZone, useNow());
}
