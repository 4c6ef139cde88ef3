import type { ReactNode } from "react";

import { RowNotices } from "@/components/imports/row-notices";
import { HeroCard } from "@/components/ui/hero-card";
import type { ImportPreview } from "@/domain/import-options";
import { useTranslation } from "@/hooks/use-translation";

type ImportSummaryProps = {
  phase: "preview" | "result";
  preview: ImportPreview;
  newCount: number;
  existingCount: number;
  /** Shown between the counts and the notices. */
  children?: ReactNode;
};

/** Accounts for every row of the file: new, already in Berm, or left out. */
export function ImportSummary({ phase, preview, children, ...counts }: ImportSummaryProps) {
  const t = useTranslation();
  const refusedCount = preview.refusedRows.length;
  const details = [
    t("imports.summary.rows", { count: preview.rowCount }),
    counts.existingCount > 0 && t("imports.summary.existing", { count: counts.existingCount }),
    refusedCount > 0 && t("imports.summary.refused", { count: refusedCount }),
  ];
  return (
    <>
      <HeroCard
        overline={t(`imports.${phase}.overline`)}
        title={
          counts.newCount === 0
            ? t("imports.summary.nothingNew")
            : t(`imports.${phase}.title`, { count: counts.newCount })
        }
        description={details.filter(Boolean).join("\n")}
      />
      {children}
      <RowNotices
        title={t("imports.summary.refusedTitle")}
        icon="close-circle-outline"
        tint="red"
        notices={preview.refusedRows}
      />
      <RowNotices
        title={t("imports.summary.adjustedTitle")}
        icon="create-outline"
        tint="amber"
        notices={preview.adjustedRows}
      />
    </>
  );
}
