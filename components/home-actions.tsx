import { InboxButton } from "@/components/inbox/inbox-button";
import { SyncButton } from "@/components/sync/sync-button";

/** The header buttons of each role's first tab. */
export function HomeActions() {
  return (
    <>
      <SyncButton />
      <InboxButton />
    </>
  );
}
