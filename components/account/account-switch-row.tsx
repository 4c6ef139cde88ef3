import type { IconName } from "@/components/ui/icon";
import { SwitchRow } from "@/components/ui/list-group";
import type { TintName } from "@/constants/colors";
import { useUpdateMe } from "@/hooks/use-account";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useToast } from "@/hooks/use-toast";

type AccountSwitchRowProps = {
  field: "notifyOnAssignment" | "notifyOnComment" | "shareLocation";
  icon: IconName;
  tint: TintName;
  title: string;
  description: string;
  isDisabled?: boolean;
  /** Resolves to false to leave the switch off. */
  confirmTurningOn?: () => Promise<boolean>;
};

/** Moves at once, and moves back with a message when the server cannot store the change. */
export function AccountSwitchRow({ field, confirmTurningOn, ...rowProps }: AccountSwitchRowProps) {
  const toast = useToast();
  const { user } = useCurrentMember();
  const update = useUpdateMe();
  const pendingValue = update.isPending ? update.variables[field] : null;

  async function changeValue(isOn: boolean): Promise<void> {
    if (isOn && confirmTurningOn && !(await confirmTurningOn())) return;
    await update.mutateAsync({ [field]: isOn });
  }

  return (
    <SwitchRow
      {...rowProps}
      isOn={pendingValue ?? user[field]}
      onChange={(isOn) => void changeValue(isOn).catch(toast.showError)}
    />
  );
}
