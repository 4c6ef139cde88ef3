import { StyleSheet, View } from "react-native";

import { OptionList } from "@/components/ui/option-list";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import type { ImportOptions, ImportPreview } from "@/domain/import-options";
import { useFormatters } from "@/hooks/use-formatters";
import { useTranslation } from "@/hooks/use-translation";

const FULL_DATE = "d MMMM yyyy";

type Answer = { label: string; description: string };
type QuestionProps = {
  title: string;
  yes: Answer;
  no: Answer;
  answer: boolean | null;
  onAnswer: (answer: boolean) => void;
};

function Question({ title, yes, no, answer, onAnswer }: QuestionProps) {
  return (
    <View style={styles.question}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <OptionList
        role="radio"
        options={[
          { value: true, ...yes },
          { value: false, ...no },
        ]}
        selectedValues={answer === null ? [] : [answer]}
        onPress={onAnswer}
      />
    </View>
  );
}

type PreviewQuestionsProps = {
  preview: ImportPreview;
  options: ImportOptions;
  onAnswer: (options: ImportOptions) => void;
};

export function PreviewQuestions({ preview, options, onAnswer }: PreviewQuestionsProps) {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const dates = preview.dateOrderQuestion;
  const position = preview.coordinateOrderQuestion?.position;
  const describePosition = (lat: number, lng: number) =>
    t("imports.questions.position", { lat: lat.toFixed(2), lng: lng.toFixed(2) });

  return (
    <>
      {position && (
        <Question
          title={t("imports.questions.swapped")}
          yes={{
            label: t("imports.questions.swap"),
            description: describePosition(position.lng, position.lat),
          }}
          no={{
            label: t("imports.questions.keep"),
            description: describePosition(position.lat, position.lng),
          }}
          answer={options.swapsCoordinates}
          onAnswer={(swapsCoordinates) => onAnswer({ ...options, swapsCoordinates })}
        />
      )}
      {dates && (
        <Question
          title={t("imports.questions.date", { text: dates.text })}
          yes={{
            label: formatDate(dates.dayFirstDate, FULL_DATE),
            description: t("imports.questions.dayFirst"),
          }}
          no={{
            label: formatDate(dates.monthFirstDate, FULL_DATE),
            description: t("imports.questions.monthFirst"),
          }}
          answer={options.isDayFirst}
          onAnswer={(isDayFirst) => onAnswer({ ...options, isDayFirst })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ question: { gap: SPACING.inline } });
