import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Member } from "@/api/members";
import type { MemberScreenProps } from "@/app/navigation/routes";
import { AssignedReports } from "@/components/team/assigned-reports";
import { InvitationSection } from "@/components/team/invitation-section";
import { MemberAccess } from "@/components/team/member-access";
import { MemberAvatar } from "@/components/team/member-avatar";
import { MemberStatusBadge } from "@/components/team/member-status-badge";
import { ROLE_ICONS } from "@/components/team/role-list";
import { RoleSheet } from "@/components/team/role-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/header";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { QueryContent } from "@/components/ui/query-content";
import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useCurrentMember, usePermission } from "@/hooks/use-current-member";
import { useMembers } from "@/hooks/use-members";
import { useMemberInvitation } from "@/hooks/use-team";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

function MemberProfile({ member, onRemoved }: { member: Member; onRemoved: () => void }) {
  const t = useTranslation();
  const { user } = useCurrentMember();
  const canManage = usePermission("manage_team");
  const invitation = useMemberInvitation(member.id);
  const [isChangingRole, setIsChangingRole] = useState(false);
  const hasJoined = member.status !== "invited";

  return (
    <>
      <View style={styles.identity}>
        <MemberAvatar member={member} size={64} />
        <View style={styles.texts}>
          <Text variant="heading">{member.displayName}</Text>
          {hasJoined && (
            <Text selectable variant="detail" tone="textSecondary">
              {member.email}
            </Text>
          )}
          <View style={styles.badge}>
            <MemberStatusBadge member={member} />
          </View>
        </View>
      </View>
      <ListGroup title={t("team.role.title")}>
        <ListRow
          icon={ROLE_ICONS[member.role]}
          title={t(`common.role.${member.role}`)}
          description={t(`team.roleDescription.${member.role}`)}
          onPress={canManage ? () => setIsChangingRole(true) : undefined}
        />
      </ListGroup>
      {!hasJoined && invitation && (
        <InvitationSection invitation={invitation} onRevoked={onRemoved} />
      )}
      {hasJoined && <AssignedReports member={member} />}
      {hasJoined && canManage && member.id !== user.id && <MemberAccess member={member} />}
      {canManage && isChangingRole && (
        <RoleSheet member={member} onClose={() => setIsChangingRole(false)} />
      )}
    </>
  );
}

export function MemberProfileScreen({ route, navigation }: MemberScreenProps<"MemberProfile">) {
  const t = useTranslation();
  const { showSuccess } = useToast();
  const members = useMembers();
  const member = members.data?.find(({ id }) => id === route.params.memberId);

  function finishRemoval(): void {
    showSuccess(t("team.invitation.revoked"));
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t("team.profile")} isBusy={members.isRefetching} />}
      onRefresh={members.refetch}
    >
      <QueryContent query={members}>
        {() =>
          member ? (
            <MemberProfile member={member} onRemoved={finishRemoval} />
          ) : (
            <EmptyState
              icon="person-outline"
              tint="slate"
              title={t("team.removed")}
              action={{ label: t("team.backToTeam"), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: 4 },
  texts: { flex: 1, gap: 2 },
  badge: { flexDirection: "row", marginTop: 4 },
});
