import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { type CurrentMember, CurrentMemberContext } from "@/hooks/use-current-member";
import { useInbox } from "@/hooks/use-inbox";
import { MemberSessionContext } from "@/hooks/use-member-session";
import { useMembers } from "@/hooks/use-members";
import { usePositionSender } from "@/hooks/use-positions";
import { useProjects } from "@/hooks/use-projects";
import { useSession } from "@/hooks/use-session";
import type { MemberSession } from "@/store/member-session";

type MemberProviderProps = CurrentMember & { memberSession: MemberSession; children: ReactNode };

/** Keeps loaded what every screen needs offline, whichever screen is open. */
function ReferenceDataLoader() {
  const refreshMe = useSession((state) => state.refreshMe);
  useQuery({ queryKey: ["me"], queryFn: () => refreshMe().then(() => null) });
  useMembers();
  useProjects();
  useInbox();
  return null;
}

function PositionSender() {
  usePositionSender();
  return null;
}

export function MemberProvider({
  memberSession,
  user,
  organisation,
  children,
}: MemberProviderProps) {
  return (
    <MemberSessionContext value={memberSession}>
      <QueryClientProvider client={memberSession.queryClient}>
        <CurrentMemberContext value={{ user, organisation }}>
          <ReferenceDataLoader />
          <PositionSender />
          {children}
        </CurrentMemberContext>
      </QueryClientProvider>
    </MemberSessionContext>
  );
}
