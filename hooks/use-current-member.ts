import { createContext, use } from "react";

import { hasPermission } from "@/domain/permissions";
import type { Permission, Schemas } from "@/domain/types";

export type CurrentMember = {
  user: Schemas["CurrentUserResponse"];
  organisation: Schemas["OrganisationResponse"];
};

export const CurrentMemberContext = createContext<CurrentMember | null>(null);

export function useCurrentMember(): CurrentMember {
  const member = use(CurrentMemberContext);
  if (!member) throw new Error("useCurrentMember requires a CurrentMemberContext provider");
  return member;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentMember().user.role, permission);
}
