import { HeroCard } from "@/components/ui/hero-card";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { RULES } from "@/generated/rules";
import { useFormatters } from "@/hooks/use-formatters";
import { useTranslation } from "@/hooks/use-translation";

const BYTES_PER_MEGABYTE = 1024 * 1024;

type FileStepProps = {
  /** The file of an earlier visit to this step, whose choices are kept. */
  pickedFile?: { name: string; onContinue: () => void };
};

export function FileStep({ pickedFile }: FileStepProps) {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  const limits = {
    rowLimit: formatNumber(RULES.limits.importMaxRows),
    megabytes: RULES.limits.importMaxBytes / BYTES_PER_MEGABYTE,
  };
  return (
    <>
      <HeroCard
        overline={t("imports.file.overline")}
        title={t("imports.file.title")}
        description={t("imports.file.description")}
      />
      <ListGroup>
        {pickedFile && (
          <ListRow
            icon="document-attach-outline"
            title={pickedFile.name}
            description={t("imports.file.continue")}
            onPress={pickedFile.onContinue}
          />
        )}
      </ListGroup>
      <ListGroup title={t("imports.file.goodToKnow")}>
        <ListRow
          icon="grid-outline"
          title={t("imports.file.format")}
          description={t("imports.file.formatHint", limits)}
        />
        <ListRow
          icon="location-outline"
          tint="blue"
          title={t("imports.file.coordinates")}
          description={t("imports.file.coordinatesHint")}
        />
        <ListRow
          icon="copy-outline"
          tint="violet"
          title={t("imports.file.repeat")}
          description={t("imports.file.repeatHint")}
        />
      </ListGroup>
    </>
  );
}
