import { SyncButton } from "@/components/sync/sync-button";

/** The header buttons of each role's first tab. */
export function HomeActions() {
  return (
    <>
      <SyncButton />
    </>
  );
}
