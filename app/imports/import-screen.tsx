import { usePreventRemove } from "@react-navigation/native";

import type { MemberScreenProps } from "@/app/navigation/routes";
import { ColumnsStep } from "@/components/imports/columns-step";
import { FileStep } from "@/components/imports/file-step";
import { ImportAction } from "@/components/imports/import-action";
import { ImportSummary } from "@/components/imports/import-summary";
import { PreviewMap } from "@/components/imports/preview-map";
import { PreviewStep } from "@/components/imports/preview-step";
import { StepIndicator } from "@/components/imports/step-indicator";
import { ValuesStep } from "@/components/imports/values-step";
import { StackHeader } from "@/components/ui/header";
import { ScrollScreen } from "@/components/ui/screen";
import { haveSamePreview, type ImportOptions } from "@/domain/import-options";
import { type Import, useImport } from "@/hooks/use-import";
import { useTranslation } from "@/hooks/use-translation";

const STEPS = ["file", "columns", "values", "preview"] as const;
const STEP_INDEXES = { file: 0, columns: 1, values: 2, preview: 3, importing: 3, result: 4 };
const PREVIOUS_STEPS = { columns: "file", values: "columns", preview: "values" } as const;

function StepContent({ flow }: { flow: Import }) {
  const { state } = flow;
  if (state.step === "result") {
    const { createdCount, existingCount } = state.result;
    return (
      <ImportSummary
        phase="result"
        preview={state.preview}
        newCount={createdCount}
        existingCount={existingCount}
      >
        <PreviewMap reports={state.preview.sampleReports} />
      </ImportSummary>
    );
  }

  const { draft } = state;
  if (!draft) return <FileStep />;
  const changeOptions = (options: ImportOptions) =>
    flow.setState({ ...state, draft: { ...draft, options } });

  switch (state.step) {
    case "file": {
      const onContinue = () => flow.setState({ step: "columns", draft });
      return <FileStep pickedFile={{ name: draft.file.name, onContinue }} />;
    }
    case "columns":
      return (
        <ColumnsStep
          draft={draft}
          onChange={changeOptions}
          onSelectSheet={(sheetName) => flow.selectSheet(draft.file, sheetName)}
        />
      );
    case "values":
      return <ValuesStep draft={draft} onChange={changeOptions} />;
    default:
      return (
        <PreviewStep
          preview={state.preview}
          options={draft.options}
          onAnswer={(options) => {
            if (state.step === "importing") return;
            if (haveSamePreview(options, draft.options)) changeOptions(options);
            else flow.loadPreview({ ...draft, options });
          }}
        />
      );
  }
}

export function ImportScreen({ navigation }: MemberScreenProps<"Import">) {
  const t = useTranslation();
  const flow = useImport();
  const { state } = flow;
  const stepIndex = STEP_INDEXES[state.step];

  // The header's arrow, the back button and the back gesture return one step.
  usePreventRemove(state.step !== "file" && state.step !== "result", () => {
    if (state.step === "columns" || state.step === "values" || state.step === "preview") {
      flow.setState({ step: PREVIOUS_STEPS[state.step], draft: state.draft });
    }
  });

  const header = (
    <>
      <StackHeader title={t("common.more.imports")} />
      {state.step !== "result" && (
        <StepIndicator
          labels={STEPS.map((step) => t(`imports.step.${step}`))}
          currentIndex={stepIndex}
        />
      )}
    </>
  );
  const showReports = () => navigation.popTo("Tabs", { screen: "Reports" });

  return (
    // The key starts each step scrolled to the top.
    <ScrollScreen
      key={stepIndex}
      header={header}
      footer={<ImportAction flow={flow} onFinish={showReports} />}
    >
      <StepContent flow={flow} />
    </ScrollScreen>
  );
}
