import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { InboxItem } from "@/api/inbox";
import type { MemberScreenProps } from "@/app/navigation/routes";
import { InboxRow } from "@/components/inbox/inbox-row";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { QueryContent } from "@/components/ui/query-content";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/layout";
import { useInbox, useMarkInboxRead, useUnreadCount } from "@/hooks/use-inbox";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

export function InboxScreen({ navigation }: MemberScreenProps<"Inbox">) {
  const t = useTranslation();
  const { showError } = useToast();
  const { bottom } = useSafeAreaInsets();
  const inbox = useInbox();
  const unreadCount = useUnreadCount();
  const markRead = useMarkInboxRead();
  const newestId = inbox.data?.[0]?.id;

  function openItem({ reportId }: InboxItem): void {
    navigation.navigate("ReportDetail", { reportId });
  }

  function loadNextPage(): void {
    if (inbox.hasNextPage && !inbox.isFetching) void inbox.fetchNextPage();
  }

  return (
    <Screen>
      <StackHeader title={t("inbox.title")} isBusy={inbox.isFetching && !inbox.isPending}>
        {unreadCount > 0 && newestId !== undefined && (
          <IconButton
            icon="checkmark-done"
            label={t("inbox.markAllRead")}
            onPress={() => markRead.mutate({ throughId: newestId }, { onError: showError })}
          />
        )}
      </StackHeader>
      <View style={styles.content}>
        <QueryContent query={inbox}>
          {(items) =>
            items.length === 0 ? (
              <EmptyState
                icon="notifications-outline"
                title={t("inbox.emptyTitle")}
                description={t("inbox.emptyDescription")}
              />
            ) : (
              <FlashList
                data={items}
                keyExtractor={(item) => String(item.id)}
                renderItem={({ item }) => <InboxRow item={item} onPress={() => openItem(item)} />}
                onEndReached={loadNextPage}
                // Otherwise a new item is inserted above the visible area.
                maintainVisibleContentPosition={{ disabled: true }}
                refreshControl={<PullToRefresh onRefresh={inbox.refetch} />}
                showsVerticalScrollIndicator={false}
                contentContainerStyle={{ paddingBottom: bottom + SPACING.list }}
              />
            )
          }
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.list, paddingHorizontal: SPACING.screen },
});
