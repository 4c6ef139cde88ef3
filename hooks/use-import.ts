import { useState } from "react";

import { ApiError } from "@/api/api-error";
import { type ImportPath, postImportForm } from "@/api/imports";
import type { PickedDocument } from "@/device/files";
import {
  createImportOptions,
  type ImportAnalysis,
  type ImportOptions,
  type ImportPreview,
} from "@/domain/import-options";
import type { Schemas } from "@/domain/types";
import { RULES } from "@/generated/rules";
import { useDevice } from "@/hooks/use-device";
import { useMemberSession } from "@/hooks/use-member-session";
import { useToast } from "@/hooks/use-toast";
import { type Transfer, type TransferControls, useTransfer } from "@/hooks/use-transfer";
import { useTranslation } from "@/hooks/use-translation";

// Android's providers give a CSV file any of these types.
const MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

export type ImportDraft = {
  file: PickedDocument;
  analysis: ImportAnalysis;
  options: ImportOptions;
};

export type ImportState =
  | { step: "file"; draft?: ImportDraft }
  | { step: "columns" | "values"; draft: ImportDraft }
  | { step: "preview" | "importing"; draft: ImportDraft; preview: ImportPreview }
  | { step: "result"; result: Schemas["ImportResult"]; preview: ImportPreview };

export type Import = {
  state: ImportState;
  transfer: Transfer;
  /** Shows a step that needs no request, and aborts a running one. */
  setState: (state: ImportState) => void;
  pickFile: () => void;
  selectSheet: (file: PickedDocument, sheetName: string) => void;
  loadPreview: (draft: ImportDraft) => void;
  commit: (draft: ImportDraft, preview: ImportPreview) => void;
};

export function useImport(): Import {
  const t = useTranslation();
  const { api } = useMemberSession();
  const { files, system } = useDevice();
  const { showError } = useToast();
  const transfer = useTransfer();
  const [state, setState] = useState<ImportState>({ step: "file" });

  async function postFile<Path extends ImportPath>(
    path: Path,
    file: PickedDocument,
    fields: Record<string, string>,
    controls: TransferControls,
  ) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    await files.appendToForm(form, "file", file);
    return postImportForm(api, path, form, controls);
  }

  function analyseFile(file: PickedDocument, sheetName = ""): void {
    transfer.run(async (controls) => {
      if (file.byteCount > RULES.limits.importMaxBytes) {
        throw new ApiError("import_too_large", null, `The file has ${file.byteCount} bytes`);
      }
      const analysis = await postFile("/imports/analysis", file, { sheetName }, controls);
      const options = createImportOptions(analysis, t("imports.values.defaultTitle"));
      setState({ step: "columns", draft: { file, analysis, options } });
    });
  }

  return {
    state,
    transfer,
    setState: (nextState) => {
      transfer.reset();
      setState(nextState);
    },
    pickFile: () =>
      void files.pickDocument(MIME_TYPES).then((file) => file && analyseFile(file), showError),
    selectSheet: analyseFile,
    loadPreview: (draft) =>
      transfer.run(async (controls) => {
        const fields = { options: JSON.stringify(draft.options) };
        const preview = await postFile("/imports/preview", draft.file, fields, controls);
        setState({ step: "preview", draft, preview });
      }),
    commit: (draft, preview) =>
      transfer.run(async (controls) => {
        setState({ step: "importing", draft, preview });
        const fields = { options: JSON.stringify(draft.options) };
        const result = await postFile("/imports", draft.file, fields, controls).catch((error) => {
          setState({ step: "preview", draft, preview });
          throw error;
        });
        system.playHaptic("success");
        setState({ step: "result", result, preview });
      }),
  };
}
