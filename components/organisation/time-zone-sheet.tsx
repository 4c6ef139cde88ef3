import sortBy from "lodash/sortBy";

import type { TimeZone } from "@/api/organisation";
import { type Option, OptionList } from "@/components/ui/option-list";
import { QueryContent } from "@/components/ui/query-content";
import { Sheet } from "@/components/ui/sheet";
import { formatUtcOffset, getTimeZoneCity } from "@/domain/time-zone-label";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useTimeZones } from "@/hooks/use-organisation";
import { useTranslation } from "@/hooks/use-translation";

type TimeZoneSheetProps = { onSelect: (timeZone: string) => void; onClose: () => void };

export function TimeZoneSheet({ onSelect, onClose }: TimeZoneSheetProps) {
  const t = useTranslation();
  const { organisation } = useCurrentMember();
  const timeZones = useTimeZones();

  /** The current zone first, then those of the organisation's country and of its continent. */
  function buildOptions(zones: TimeZone[]): Option<string>[] {
    const getArea = (timeZone: string) => timeZone.split("/")[0];
    return sortBy(
      zones,
      ({ timeZone }) => timeZone !== organisation.timeZone,
      ({ country }) => country !== organisation.country,
      ({ timeZone }) => getArea(timeZone) !== getArea(organisation.timeZone),
      ({ timeZone }) => getTimeZoneCity(timeZone),
    ).map(({ timeZone, utcOffsetMinutes }) => ({
      value: timeZone,
      label: getTimeZoneCity(timeZone),
      description: `${formatUtcOffset(utcOffsetMinutes)} · ${timeZone}`,
    }));
  }

  return (
    <Sheet
      title={t("organisation.timeZone")}
      description={t("organisation.timeZoneHint")}
      onClose={onClose}
    >
      <QueryContent query={timeZones}>
        {(zones) => (
          <OptionList
            role="radio"
            options={buildOptions(zones)}
            selectedValues={[organisation.timeZone]}
            onPress={(timeZone) => {
              onClose();
              onSelect(timeZone);
            }}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
