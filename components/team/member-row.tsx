import { StyleSheet, View } from "react-native";

import type { Member } from "@/api/members";
import { MemberAvatar } from "@/components/team/member-avatar";
import { MemberStatusBadge } from "@/components/team/member-status-badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useTranslation } from "@/hooks/use-translation";

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }) {
  const t = useTranslation();
  const isCurrentUser = useCurrentMember().user.id === member.id;
  const role = t(`common.role.${member.role}`);
  return (
    <Card onPress={onPress} style={styles.card}>
      <MemberAvatar member={member} size={44} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {member.displayName}
        </Text>
        <View style={styles.details}>
          <Text variant="detail" tone="textSecondary">
            {isCurrentUser ? `${role} · ${t("team.you")}` : role}
          </Text>
          <MemberStatusBadge member={member} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 12,
    marginBottom: SPACING.list,
  },
  texts: { flex: 1, gap: 2 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
  },
});
