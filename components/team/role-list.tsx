import type { IconName } from "@/components/ui/icon";
import { OptionList } from "@/components/ui/option-list";
import type { Role } from "@/domain/types";
import { useTranslation } from "@/hooks/use-translation";

export const ROLE_ICONS: Record<Role, IconName> = {
  admin: "key-outline",
  manager: "briefcase-outline",
  inspector: "search-outline",
  planner: "calendar-outline",
  field: "construct-outline",
  viewer: "eye-outline",
};

const ROLE_ORDER: Role[] = ["field", "inspector", "planner", "manager", "viewer", "admin"];

type RoleListProps = { value: Role; onChange: (role: Role) => void };

/** Every role with what it can do. */
export function RoleList({ value, onChange }: RoleListProps) {
  const t = useTranslation();
  const options = ROLE_ORDER.map((role) => ({
    value: role,
    label: t(`common.role.${role}`),
    description: t(`team.roleDescription.${role}`),
    icon: ROLE_ICONS[role],
  }));
  return <OptionList role="radio" options={options} selectedValues={[value]} onPress={onChange} />;
}
