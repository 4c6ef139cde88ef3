import { StyleSheet, View } from "react-native";

import type { Project } from "@/api/projects";
import { ReportsMap } from "@/components/map/reports-map";
import { Card } from "@/components/ui/card";
import { Touchable } from "@/components/ui/touchable";
import { RADII } from "@/constants/layout";
import { useTranslation } from "@/hooks/use-translation";

export function ProjectMapCard({ project, onOpen }: { project: Project; onOpen: () => void }) {
  const t = useTranslation();
  if (!project.extent) return null;
  return (
    <Card
      title={t("projects.detail.map")}
      action={{ label: t("projects.detail.openMap"), onPress: onOpen }}
    >
      {/* The card's link is the accessible way to the same screen. */}
      <Touchable aria-hidden tabIndex={-1} onPress={onOpen}>
        <View style={styles.preview}>
          <ReportsMap filter={{ projectIds: [project.id] }} isInteractive={false} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { height: 190, overflow: "hidden", borderRadius: RADII.button, pointerEvents: "none" },
});
