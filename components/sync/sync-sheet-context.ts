import { createContext, use } from "react";

export const SyncSheetContext = createContext<(() => void) | null>(null);

export function useOpenSyncSheet(): () => void {
  const openSheet = use(SyncSheetContext);
  if (!openSheet) throw new Error("useOpenSyncSheet requires a SyncProvider");
  return openSheet;
}
