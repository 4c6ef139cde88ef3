import { useState } from "react";

import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import type { TintName } from "@/constants/colors";
import type { Schemas } from "@/domain/types";
import { useFormatters } from "@/hooks/use-formatters";
import { useTranslation } from "@/hooks/use-translation";

const PAGE_SIZE = 50;
const INLINE_ROW_COUNT = 3;

type RowNotice = Schemas["RowNotice"];
type Reason = RowNotice["reason"];

type ReasonSheetProps = { reason: Reason; notices: RowNotice[]; onClose: () => void };

function ReasonSheet({ reason, notices, onClose }: ReasonSheetProps) {
  const t = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Sheet
      title={t(`imports.reason.${reason}`)}
      description={t(`imports.advice.${reason}`)}
      onClose={onClose}
    >
      <ListGroup>
        {notices.slice(0, shownCount).map(({ rowNumber, value }) => (
          <ListRow
            key={rowNumber}
            title={t("imports.rowNumbers", { count: 1, numbers: rowNumber })}
            value={value}
          />
        ))}
      </ListGroup>
      {notices.length > shownCount && (
        <Button
          label={t("common.showMore")}
          variant="secondary"
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
    </Sheet>
  );
}

type RowNoticesProps = { title: string; icon: IconName; tint: TintName; notices: RowNotice[] };

/** The notices by reason; a reason opens all of its rows. */
export function RowNotices({ title, icon, tint, notices }: RowNoticesProps) {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  const [openReason, setOpenReason] = useState<Reason | null>(null);
  const reasons = [...new Set(notices.map(({ reason }) => reason))];
  const filterNotices = (reason: Reason) => notices.filter((notice) => notice.reason === reason);

  return (
    <>
      <ListGroup title={title}>
        {reasons.map((reason) => {
          const rowNumbers = filterNotices(reason).map(({ rowNumber }) => rowNumber);
          const count = rowNumbers.length;
          const ellipsis = count > INLINE_ROW_COUNT ? "…" : "";
          const numbers = rowNumbers.slice(0, INLINE_ROW_COUNT).join(", ") + ellipsis;
          return (
            <ListRow
              key={reason}
              icon={icon}
              tint={tint}
              title={t(`imports.reason.${reason}`)}
              description={t("imports.rowNumbers", { count, numbers })}
              value={formatNumber(count)}
              onPress={() => setOpenReason(reason)}
            />
          );
        })}
      </ListGroup>
      {openReason && (
        <ReasonSheet
          reason={openReason}
          notices={filterNotices(openReason)}
          onClose={() => setOpenReason(null)}
        />
      )}
    </>
  );
}
