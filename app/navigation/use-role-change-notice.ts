import { useEffect, useEffectEvent, useRef } from "react";

import type { Role } from "@/domain/types";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

/** Announces a new role, which explains why tabs and screens appear or close. */
export function useRoleChangeNotice(): void {
  const t = useTranslation();
  const { showNotice } = useToast();
  const { role } = useCurrentMember().user;
  const previousRoleRef = useRef(role);

  const announceRole = useEffectEvent((newRole: Role) =>
    showNotice(t("team.role.yoursChanged", { role: t(`common.role.${newRole}`) })),
  );

  useEffect(() => {
    if (role !== previousRoleRef.current) announceRole(role);
    previousRoleRef.current = role;
  }, [role]);
}
