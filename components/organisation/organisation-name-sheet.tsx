import { DisplayNameSheet } from "@/components/account/display-name-sheet";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useUpdateOrganisation } from "@/hooks/use-organisation";
import { useTranslation } from "@/hooks/use-translation";

export function OrganisationNameSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslation();
  const { organisation } = useCurrentMember();
  const update = useUpdateOrganisation();
  return (
    <DisplayNameSheet
      title={t("organisation.rename")}
      submitLabel={t("common.save")}
      initialName={organisation.name}
      inputProps={{
        label: t("auth.organisation.name"),
        hint: t("organisation.nameHint"),
        icon: "business-outline",
        autoComplete: "organization",
      }}
      isSaving={update.isPending}
      saveError={update.error}
      onSubmit={(name) => update.mutate({ name }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
