import { useState } from "react";

import { useUndoToast } from "@/components/feedback/useUndoToast";
import type { FormStatus } from "@/components/forms/useSaveForm";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { getSaveErrorMessage } from "@/lib/errors";

import { createLogs, revertLogChange } from "../data/logRepository";
import type { LogDay, LogDayEntry, StudentDay } from "../model/logDay";
import {
  addEdit,
  applyEdits,
  buildEntryLogInput,
  type EntryEdit,
  type EntryEdits,
  isEntryChanged,
} from "../model/logDayEdits";

const NO_EDITS: EntryEdits = new Map();

interface LogDayFormState {
  /** With the edits applied. */
  studentDays: StudentDay[];
  /** The entries of all studentDays. */
  entries: LogDayEntry[];
  status: FormStatus;
  editEntries: (itemIds: readonly string[], edit: EntryEdit) => void;
  discardEdits: () => void;
}

export function useLogDayForm(logDay: LogDay): LogDayFormState {
  const [edits, setEdits] = useState(NO_EDITS);
  const [errorMessage, setErrorMessage] = useState<string>();
  const showUndoToast = useUndoToast();
  const write = useDatabaseWrite(createLogs, {
    onSuccess: (change) =>
      showUndoToast("Logged", (transaction) => revertLogChange(transaction, change)),
    onError: (error) => setErrorMessage(getSaveErrorMessage(error)),
  });

  const studentDays = logDay.studentDays.map((studentDay) => applyEdits(studentDay, edits));
  const entries = studentDays.flatMap((studentDay) => studentDay.entries);

  function editEntries(itemIds: readonly string[], edit: EntryEdit): void {
    setErrorMessage(undefined);
    setEdits((currentEdits) => addEdit(currentEdits, itemIds, edit));
  }

  function discardEdits(): void {
    setErrorMessage(undefined);
    setEdits(NO_EDITS);
  }

  function saveEntries(): void {
    setErrorMessage(undefined);
    const checkedEntries = entries.filter(({ isChecked }) => isChecked);
    write.run(checkedEntries.map((entry) => buildEntryLogInput(entry, logDay.date)));
  }

  const status: FormStatus = {
    hasUnsavedChanges: logDay.studentDays.some((studentDay) =>
      studentDay.entries.some((entry) => isEntryChanged(entry, edits)),
    ),
    isSaving: write.status === "pending",
    isFinished: write.status === "success",
    errorMessage,
    onSubmit: saveEntries,
  };
  return { studentDays, entries, status, editEntries, discardEdits };
}
