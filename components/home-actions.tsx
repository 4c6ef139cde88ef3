import { InboxButton } from "@/components/inbox/inbox-button";
import { SyncButton } from "@/components/sync/sync-button";
import { usePermission } from "@/hooks/use-current-member";

/** The header buttons of each role's first tab. */
export function HomeActions() {
  // Every inbox event addresses a contributor.
  const hasInbox = usePermission("contribute");
  return (
    <>
      <SyncButton />
      {hasInbox && <InboxButton />}
    </>
  );
}
