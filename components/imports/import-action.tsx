import { hasErrorCode } from "@/api/api-error";
import { TransferProgress } from "@/components/transfer-progress";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import {
  hasCoordinateColumns,
  hasOpenQuestion,
  hasValidDefaultTitle,
} from "@/domain/import-options";
import type { Import } from "@/hooks/use-import";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTranslation } from "@/hooks/use-translation";

type ImportActionProps = { flow: Import; onFinish: () => void };

function StepButton({ flow, onFinish }: ImportActionProps) {
  const t = useTranslation();
  const { state } = flow;

  switch (state.step) {
    case "file":
      return (
        <Button icon="folder-open-outline" label={t("imports.file.pick")} onPress={flow.pickFile} />
      );
    case "columns":
      return (
        <Button
          label={t("imports.next")}
          isDisabled={!hasCoordinateColumns(state.draft.options)}
          onPress={() => flow.setState({ step: "values", draft: state.draft })}
        />
      );
    case "values":
      return (
        <Button
          label={t("imports.values.showPreview")}
          isDisabled={!hasValidDefaultTitle(state.draft.options)}
          onPress={() => flow.loadPreview(state.draft)}
        />
      );
    case "result":
      return <Button label={t("imports.result.showReports")} onPress={onFinish} />;
    default: {
      const { draft, preview } = state;
      if (hasOpenQuestion(preview, draft.options)) {
        return <Banner icon="help-circle-outline" message={t("imports.questions.open")} />;
      }
      if (preview.newCount === 0) {
        return <Button label={t("imports.file.pickAnother")} onPress={flow.pickFile} />;
      }
      const count = preview.newCount;
      const label = t("imports.preview.confirm", { count });
      return <Button label={label} onPress={() => flow.commit(draft, preview)} />;
    }
  }
}

function ImportErrorBanner({ error }: { error: unknown }) {
  const t = useTranslation();
  if (!hasErrorCode(error, "import_malformed_row")) return <ErrorBanner error={error} />;
  const message = t("imports.malformedRow", { number: String(error.details.rowNumber) });
  return <Banner icon="alert-circle-outline" tint="red" message={message} />;
}

/** The footer of each step: its primary action, or the progress of that action. */
export function ImportAction({ flow, onFinish }: ImportActionProps) {
  const t = useTranslation();
  const isOnline = useIsOnline();
  const { step } = flow.state;
  const { percent, error, reset } = flow.transfer;

  if (percent !== null) {
    const serverPhase = step === "importing" ? "importing" : "reading";
    return (
      <TransferProgress
        label={t(`imports.progress.${percent < 100 ? "uploading" : serverPhase}`)}
        percent={percent}
        // Aborting the request would not stop the server's commit.
        onCancel={step === "importing" ? undefined : reset}
      />
    );
  }
  if (!isOnline && step !== "result") {
    return <Banner icon="cloud-offline-outline" message={t("imports.offline")} />;
  }
  return (
    <>
      <ImportErrorBanner error={error} />
      <StepButton flow={flow} onFinish={onFinish} />
    </>
  );
}
