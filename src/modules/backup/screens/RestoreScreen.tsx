import type { ReactElement } from "react";

import { FileSelectionStep } from "../components/FileSelectionStep";
import { RestoreSteps } from "../components/RestoreSteps";
import { useFileSelection } from "../hooks/useFileSelection";

export function RestoreScreen(): ReactElement {
  const fileSelection = useFileSelection();
  const { selection, clearSelection } = fileSelection;

  if (selection === null || selection.kind === "csv")
    return <FileSelectionStep {...fileSelection} />;
  return <RestoreSteps source={selection} onCancel={clearSelection} />;
}
