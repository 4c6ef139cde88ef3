import { useState } from "react";

import type { Member } from "@/api/members";
import { RoleList } from "@/components/team/role-list";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import { Sheet } from "@/components/ui/sheet";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useUpdateMember } from "@/hooks/use-team";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

export function RoleSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const t = useTranslation();
  const { showSuccess } = useToast();
  const { user } = useCurrentMember();
  const updateMember = useUpdateMember(member.id);
  const [role, setRole] = useState(member.role);
  const isSelfDemotion = member.id === user.id && role !== "admin";

  function finishChange(): void {
    onClose();
    showSuccess(t("team.role.changed", { role: t(`common.role.${role}`) }));
  }

  const footer = (
    <>
      <ErrorBanner error={updateMember.error} />
      {isSelfDemotion && !updateMember.error && (
        <Banner icon="warning-outline" message={t("team.role.selfDemotion")} />
      )}
      <Button
        label={t("common.save")}
        isDisabled={role === member.role}
        isLoading={updateMember.isPending}
        onPress={() => updateMember.mutate({ role }, { onSuccess: finishChange })}
      />
    </>
  );
  return (
    <Sheet title={t("team.role.change")} onClose={onClose} footer={footer}>
      <RoleList value={role} onChange={setRole} />
    </Sheet>
  );
}
