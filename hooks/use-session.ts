import { createContext, use } from "react";
import { useStore } from "zustand";

import type { SessionState, SessionStore } from "@/store/session.store";

export const SessionContext = createContext<SessionStore | null>(null);

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  const store = use(SessionContext);
  if (!store) throw new Error("useSession requires a SessionContext provider");
  return useStore(store, selector);
}
