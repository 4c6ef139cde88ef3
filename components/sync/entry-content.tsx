import { Image } from "expo-image";

import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/layout";
import { formatCoordinates } from "@/domain/geo";
import type { OutboxItem } from "@/domain/outbox";
import type { ReportFields } from "@/domain/report-input";
import { useDevice } from "@/hooks/use-device";
import { useFormatters } from "@/hooks/use-formatters";
import { useAssigneeNames } from "@/hooks/use-members";
import { useProjectNames } from "@/hooks/use-projects";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

/** What the user entered in a change that was not applied, so that they can read or copy it. */
export function EntryContent({ entry }: { entry: OutboxItem }) {
  const t = useTranslation();
  const styles = useStyles();
  const { files } = useDevice();
  const describeFields = useFieldDescriber();

  function getLines(): (string | null)[] {
    if (entry.kind === "comment") return [entry.payload.body];
    if (entry.kind === "report_update") return describeFields(entry.payload);
    if (entry.kind !== "status") return [];
    const { from, to, note } = entry.payload;
    return [`${t(`common.status.${from}`)} → ${t(`common.status.${to}`)}`, note];
  }

  if (entry.kind === "photo") {
    const source = { uri: files.getUri(entry.payload.path) };
    return <Image source={source} accessibilityLabel={t("sync.kind.photo")} style={styles.photo} />;
  }
  const text = getLines().filter(Boolean).join("\n");
  if (!text) return null;
  return (
    <Text selectable variant="detail" style={styles.text}>
      {text}
    </Text>
  );
}

function useFieldDescriber(): (fields: Partial<ReportFields>) => string[] {
  const t = useTranslation();
  const getAssigneeName = useAssigneeNames();
  const getProjectName = useProjectNames();
  const { formatDate } = useFormatters();
  return (fields) => {
    const { category, priority, projectId, assigneeId, dueDate, lat, lng } = fields;
    const values = [
      ["title", fields.title],
      ["description", fields.description],
      ["category", category && t(`common.category.${category}`)],
      ["priority", priority && t(`common.priority.${priority}`)],
      ["projectId", projectId !== undefined && getProjectName(projectId)],
      ["assigneeId", assigneeId !== undefined && getAssigneeName(assigneeId)],
      ["dueDate", dueDate === null ? t("common.noDate") : dueDate && formatDate(dueDate)],
      ["location", lat !== undefined && lng !== undefined && formatCoordinates({ lat, lng })],
    ] as const;
    return values
      .filter(([, value]) => value)
      .map(([name, value]) => `${t(`common.field.${name}`)}: ${value}`);
  };
}

const useStyles = createThemedStyles((colors) => ({
  photo: { height: 120, borderRadius: RADII.button, backgroundColor: colors.inset },
  text: { padding: SPACING.list, borderRadius: RADII.button, backgroundColor: colors.inset },
}));
