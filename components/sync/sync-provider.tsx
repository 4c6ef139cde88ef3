import { type ReactNode, useState } from "react";

import { SyncSheet } from "@/components/sync/sync-sheet";
import { SyncSheetContext } from "@/components/sync/sync-sheet-context";
import type { SyncNotice } from "@/domain/sync-notice";
import { useSyncNotices } from "@/hooks/use-sync-status";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";
import type { Translate } from "@/locales/translate";

function formatNotice(t: Translate, notice: SyncNotice): string {
  const field = "field" in notice ? t(`common.field.${notice.field}`) : "";
  const message = t(`sync.notice.${notice.code}`, { report: notice.reportTitle, field });
  const isNoteKept = notice.code === "status_conflict" && notice.isNoteKept;
  return isNoteKept ? `${message} ${t("sync.notice.noteKept")}` : message;
}

/** Shows sync notices, and the sync sheet above whichever screen opens it. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const t = useTranslation();
  const { showNotice } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useSyncNotices((notice) => showNotice(formatNotice(t, notice)));
  return (
    <SyncSheetContext value={() => setIsSheetOpen(true)}>
      {children}
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </SyncSheetContext>
  );
}
