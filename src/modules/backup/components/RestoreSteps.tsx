import type { ReactElement } from "react";

import { ProgressCard } from "@/components/feedback/ProgressCard";
import { useNavigationLock } from "@/components/navigation/useNavigationLock";
import { StackScreen } from "@/components/screens/StackScreen";
import { getSaveErrorMessage } from "@/lib/errors";

import { useRestore } from "../hooks/useRestore";
import type { RestoreSource } from "../model/restoreSource";
import { PreviewStep } from "./PreviewStep";
import { ResultStep } from "./ResultStep";

interface RestoreStepsProps {
  source: RestoreSource;
  onCancel: () => void;
}

/** The preview, progress and result of restoring one validated backup. */
export function RestoreSteps({ source, onCancel }: RestoreStepsProps): ReactElement {
  const { tablesWrite, preferencesWrite, progressPercent, hasSavedCopy } = useRestore(source);

  // The outcome is reported on this screen only.
  useNavigationLock(tablesWrite.status === "pending", "restore");

  if (tablesWrite.status === "pending") {
    return (
      <StackScreen title="Restore">
        <ProgressCard
          icon="refresh"
          headline="Restoring…"
          label="Restoring"
          percent={progressPercent}
        />
      </StackScreen>
    );
  }
  if (tablesWrite.status === "success") {
    return (
      <ResultStep
        summary={source.summary}
        hasSavedCopy={hasSavedCopy}
        preferencesWrite={preferencesWrite}
      />
    );
  }
  return (
    <PreviewStep
      source={source}
      errorMessage={tablesWrite.status === "error" ? getSaveErrorMessage(tablesWrite.error) : null}
      onConfirm={() => tablesWrite.run()}
      onCancel={onCancel}
    />
  );
}
