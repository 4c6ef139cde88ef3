import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MemberScreenProps } from "@/app/navigation/routes";
import { MemberRow } from "@/components/team/member-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/header";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { QueryContent } from "@/components/ui/query-content";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { buildTeamList, type TeamListItem } from "@/domain/team-list";
import { usePermission } from "@/hooks/use-current-member";
import { useMembers } from "@/hooks/use-members";
import { useTranslation } from "@/hooks/use-translation";

const MIN_SEARCHABLE_COUNT = 8;

export function TeamScreen({ navigation }: MemberScreenProps<"Team">) {
  const t = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const canManage = usePermission("manage_team");
  const members = useMembers();
  const [search, setSearch] = useState("");
  const memberCount = members.data?.length ?? 0;

  function renderItem({ item }: { item: TeamListItem }) {
    if (item.type === "heading") {
      return (
        <Text role="heading" variant="overline" tone="textSecondary" style={styles.heading}>
          {t(`team.status.${item.status}`)} · {item.memberCount}
        </Text>
      );
    }
    const openProfile = () => navigation.navigate("MemberProfile", { memberId: item.member.id });
    return <MemberRow member={item.member} onPress={openProfile} />;
  }

  const noMatchState = (
    <EmptyState
      icon="search"
      tint="slate"
      title={t("team.noMatch")}
      action={{ label: t("common.clearSearch"), onPress: () => setSearch("") }}
    />
  );
  const soleMemberState = (
    <EmptyState
      icon="people-outline"
      title={t("team.emptyTitle")}
      description={t("team.emptyDescription")}
    />
  );

  return (
    <Screen>
      <StackHeader title={t("team.title")} isBusy={members.isRefetching} />
      <View style={styles.content}>
        {(memberCount >= MIN_SEARCHABLE_COUNT || search !== "") && (
          <SearchField placeholder={t("team.search")} value={search} onChange={setSearch} />
        )}
        <QueryContent query={members}>
          {(data) => (
            <FlashList
              data={buildTeamList(data, search, (role) => t(`common.role.${role}`))}
              keyExtractor={(item) => (item.type === "heading" ? item.status : item.member.id)}
              getItemType={(item) => item.type}
              renderItem={renderItem}
              // Otherwise a new invitation is inserted above the visible area.
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              showsVerticalScrollIndicator={false}
              refreshControl={<PullToRefresh onRefresh={members.refetch} />}
              contentContainerStyle={{ paddingBottom: canManage ? 0 : bottom }}
              ListEmptyComponent={noMatchState}
              ListFooterComponent={memberCount === 1 ? soleMemberState : null}
            />
          )}
        </QueryContent>
      </View>
      {canManage && (
        <ScreenFooter>
          <Button
            label={t("team.invite.title")}
            icon="person-add-outline"
            onPress={() => navigation.navigate("InviteMember")}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.list, paddingHorizontal: SPACING.screen },
  heading: { paddingTop: 4, paddingBottom: SPACING.inline },
});
