import { type ReactNode, useState } from "react";

import { SyncSheet } from "@/components/sync/sync-sheet";
import { SyncSheetContext } from "@/components/sync/sync-sheet-context";
import { formatNotices } from "@/domain/sync-notice";
import { useSyncNotices } from "@/hooks/use-sync-status";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

/** Shows sync notices, and the sync sheet above whichever screen opens it. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const t = useTranslation();
  const { showNotice } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useSyncNotices((notices) => showNotice(formatNotices(t, notices)));
  return (
    <SyncSheetContext value={() => setIsSheetOpen(true)}>
      {children}
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </SyncSheetContext>
  );
}
