import type { ReactElement } from "react";

import { FilePickerStep } from "../components/FilePickerStep";
import { ImportSteps } from "../components/ImportSteps";
import { useSpreadsheetPicker } from "../hooks/useSpreadsheetPicker";

export function ImportScreen(): ReactElement {
  const { state, isPicking, pickFile } = useSpreadsheetPicker();

  if (state.status === "parsed")
    return <ImportSteps key={state.file.id} file={state.file} onPickFile={pickFile} />;
  return <FilePickerStep state={state} isPicking={isPicking} onPickFile={pickFile} />;
}
