import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { OutboxEntry, OutboxKind } from "@/domain/outbox";

const KIND_ICONS: Record<OutboxKind, IconName> = {
  report: "document-text-outline",
  report_update: "create-outline",
  status: "swap-horizontal",
  comment: "chatbubble-outline",
  photo: "image-outline",
  photo_removal: "trash-outline",
};

type EntryCardProps = { entry: OutboxEntry; description: string; children?: ReactNode };

export function EntryCard({ entry, description, children }: EntryCardProps) {
  const hasFailed = entry.state === "failed";
  const numberPrefix = entry.reportNumber === null ? "" : `#${entry.reportNumber} `;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile
          icon={hasFailed ? "alert-circle-outline" : KIND_ICONS[entry.kind]}
          tint={hasFailed ? "red" : "slate"}
        />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {numberPrefix + entry.reportTitle}
          </Text>
          <Text variant="meta" tone={hasFailed ? "error" : "textSecondary"}>
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1 },
});
