import type { ReactElement } from "react";

import { Dialog } from "@/components/overlays/Dialog";
import { formatCount } from "@/lib/numberFormat";

import { hasRecords, type RecordSummary } from "../model/recordSummary";

interface RestoreDialogProps {
  backupSummary: RecordSummary;
  currentSummary: RecordSummary;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestoreDialog({
  backupSummary,
  currentSummary,
  onConfirm,
  onCancel,
}: RestoreDialogProps): ReactElement {
  if (!hasRecords(currentSummary)) {
    return (
      <Dialog
        title="Restore this backup?"
        message={`This phone will get the backup's ${formatContents(backupSummary)}, along with its settings.`}
        actions={[{ label: "Restore", onPress: onConfirm }]}
        onCancel={onCancel}
      />
    );
  }
  return (
    <Dialog
      title="Replace your records?"
      message={`Everything in the app, including ${formatContents(currentSummary)}, will be replaced. A copy is saved on this phone first, so you can go back.`}
      actions={[{ label: "Replace", variant: "danger", onPress: onConfirm }]}
      onCancel={onCancel}
    />
  );
}

function formatContents({ studentNames, logCount }: RecordSummary): string {
  return `${formatCount(studentNames.length, "student")} and ${formatCount(logCount, "log")}`;
}
