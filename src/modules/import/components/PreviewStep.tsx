import { type ReactElement, useState } from "react";

import { SummaryCard } from "@/components/content/SummaryCard";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { UnsavedChangesGuard } from "@/components/navigation/UnsavedChangesGuard";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";
import { formatCount } from "@/lib/numberFormat";

import { useImportPreview } from "../hooks/useImportPreview";
import type { SpreadsheetFile } from "../hooks/useSpreadsheetPicker";
import { UNNAMED } from "../model/entries/entry";
import { DEFAULT_CHOICES, type ImportChoices } from "../model/importChoices";
import type { ImportPreview } from "../model/importPreview";
import { formatColumnSummary } from "../model/summaryText";
import { ChoiceSheet, type ChoiceTarget } from "./ChoiceSheet";
import { PreviewSections } from "./PreviewSections";
import { ReadingStep } from "./ReadingStep";

interface PreviewStepProps {
  file: SpreadsheetFile;
  choices: ImportChoices;
  /** The failure of the last import attempt. */
  errorMessage: string | undefined;
  onChange: (changes: Partial<ImportChoices>) => void;
  onImport: (preview: ImportPreview) => void;
  onPickFile: () => void;
}

export function PreviewStep({
  file,
  choices,
  errorMessage,
  onChange,
  onImport,
  onPickFile,
}: PreviewStepProps): ReactElement {
  const previewQuery = useImportPreview(file, choices);
  const [target, setTarget] = useState<ChoiceTarget | null>(null);

  function getMainAction(preview: ImportPreview): { label: string; onPress: () => void } {
    const { blocker, logCount } = preview;
    if (blocker) {
      const { choiceName } = blocker;
      return {
        label: `Choose the ${choiceName}`,
        onPress: () => setTarget({ choiceName, key: UNNAMED }),
      };
    }
    if (logCount === 0) return { label: "Choose another file", onPress: onPickFile };
    return { label: `Import ${formatCount(logCount, "log")}`, onPress: () => onImport(preview) };
  }

  if (previewQuery.isPending) return <ReadingStep fileName={file.name} />;

  return (
    <QueryScreen title="Import" query={previewQuery}>
      {(preview) => (
        <StackScreen
          title="Import"
          subtitle={file.name}
          footer={
            <>
              {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
              <Button {...getMainAction(preview)} isBusy={previewQuery.isFetching} />
            </>
          }
        >
          {preview.blocker?.choiceName === "columns" ? (
            <SummaryCard
              icon="help-circle"
              tone="warning"
              headline="One question"
              description={preview.blocker.message}
            />
          ) : (
            <PreviewSections
              preview={preview}
              choices={choices}
              onChange={onChange}
              onEdit={setTarget}
            />
          )}
          <RowGroup label="File">
            <Row
              icon="grid"
              title="Columns"
              subtitle={formatColumnSummary(preview)}
              subtitleLineLimit={4}
              onPress={() => setTarget({ choiceName: "columns" })}
            />
            <Row icon="folder-open" title="Use a different file" onPress={onPickFile} />
          </RowGroup>
          {target && (
            <ChoiceSheet
              target={target}
              preview={preview}
              choices={choices}
              onChange={onChange}
              onClose={() => setTarget(null)}
            />
          )}
          <UnsavedChangesGuard isEnabled={choices !== DEFAULT_CHOICES} />
        </StackScreen>
      )}
    </QueryScreen>
  );
}
