import { createContext, use } from "react";

import type { MemberSession } from "@/store/member-session";

export const MemberSessionContext = createContext<MemberSession | null>(null);

export function useMemberSession(): MemberSession {
  const memberSession = use(MemberSessionContext);
  if (!memberSession) throw new Error("useMemberSession requires a MemberSessionContext provider");
  return memberSession;
}
