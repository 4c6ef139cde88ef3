import type { Permission, Role } from "@/domain/types";
import { RULES } from "@/generated/rules";

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: readonly Role[] = RULES.permissions[permission];
  return permittedRoles.includes(role);
}
