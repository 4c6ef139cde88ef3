import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ListAction, ListSummary } from "@/components/report-list/list-summary";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SearchField } from "@/components/ui/search-field";
import { SPACING } from "@/constants/layout";
import type { ReportList } from "@/hooks/use-report-list";
import { useTranslation } from "@/hooks/use-translation";

type ListHeaderProps = {
  list: ReportList;
  hero?: ReactNode;
  search: string;
  onSearch: (search: string) => void;
  chips?: ReactNode;
  actions?: ListAction[];
};

export function ListHeader({ list, hero, search, onSearch, chips, actions = [] }: ListHeaderProps) {
  const t = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.padded}>
        {hero}
        <SearchField
          placeholder={t("reports.searchPlaceholder")}
          value={search}
          onChange={onSearch}
        />
      </View>
      {chips}
      <SyncBanner style={styles.padded} />
      <ListSummary count={list.totalCount} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.list, paddingTop: 2, paddingBottom: SPACING.list },
  padded: { rowGap: SPACING.card, marginHorizontal: SPACING.screen },
});
