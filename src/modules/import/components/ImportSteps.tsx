import { type ReactElement, useState } from "react";

import { getSaveErrorMessage } from "@/lib/errors";

import { useImport } from "../hooks/useImport";
import type { SpreadsheetFile } from "../hooks/useSpreadsheetPicker";
import { DEFAULT_CHOICES } from "../model/importChoices";
import { PreviewStep } from "./PreviewStep";
import { ProgressStep } from "./ProgressStep";
import { ResultStep } from "./ResultStep";

interface ImportStepsProps {
  file: SpreadsheetFile;
  onPickFile: () => void;
}

/** Preview, progress and result for one file. The choices outlive a failed import and an undo. */
export function ImportSteps({ file, onPickFile }: ImportStepsProps): ReactElement {
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const { write, undo, progressPercent, result } = useImport(file.table, choices);

  if (write.status === "pending")
    return <ProgressStep fileName={file.name} percent={progressPercent} />;

  if (result) {
    return <ResultStep fileName={file.name} {...result} undo={undo} onPickFile={onPickFile} />;
  }

  return (
    <PreviewStep
      file={file}
      choices={choices}
      errorMessage={write.status === "error" ? getSaveErrorMessage(write.error) : undefined}
      onChange={(changes) => setChoices((current) => ({ ...current, ...changes }))}
      onImport={write.run}
      onPickFile={onPickFile}
    />
  );
}
