import { getToday } from "@/domain/dates";
import type { IsoDate } from "@/domain/types";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useNow } from "@/hooks/use-now";

/** Today's date in the organisation's time zone. */
export function useToday(): IsoDate {
  return getToday(useCurrentMember().organisation.timeZone, useNow());
}
