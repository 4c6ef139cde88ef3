import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { DisplayNameSheet } from "@/components/account/display-name-sheet";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { useUpdateMe } from "@/hooks/use-account";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

function RenameSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslation();
  const toast = useToast();
  const { user } = useCurrentMember();
  const update = useUpdateMe();

  function finishRenaming(): void {
    onClose();
    toast.showSuccess(t("settings.profile.nameSaved"));
  }

  return (
    <DisplayNameSheet
      title={t("settings.profile.changeName")}
      submitLabel={t("common.save")}
      initialName={user.displayName}
      isSaving={update.isPending}
      saveError={update.error}
      onSubmit={(displayName) => update.mutate({ displayName }, { onSuccess: finishRenaming })}
      onClose={onClose}
    />
  );
}

export function ProfileGroup() {
  const t = useTranslation();
  const navigation = useNavigation();
  const { user } = useCurrentMember();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ListGroup title={t("settings.profile.group")}>
        <ListRow
          icon="person-outline"
          title={t("settings.profile.name")}
          description={user.displayName}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow icon="mail-outline" title={t("settings.profile.email")} description={user.email} />
        <ListRow
          icon="finger-print-outline"
          title={t("settings.passkeys.title")}
          description={t("settings.passkeys.hint")}
          onPress={() => navigation.navigate("Passkeys")}
        />
      </ListGroup>
      {isRenaming && <RenameSheet onClose={() => setIsRenaming(false)} />}
    </>
  );
}
