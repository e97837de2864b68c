import type { ReactElement } from "react";

import { TextField } from "@/components/forms/TextField";
import { MAXIMUM_NOTE_LENGTH } from "@/database/schema";
import { formatNumber } from "@/lib/numberFormat";

import { noteSchema } from "../model/activityLog";

interface NoteFieldProps {
  value: string;
  errorMessage?: string;
  onChangeText: (text: string) => void;
}

/** Has no maxLength, which would truncate a paste. An overlong value shows its error at once. */
export function NoteField({ value, errorMessage, onChangeText }: NoteFieldProps): ReactElement {
  const lengthErrorMessage = noteSchema.safeParse(value).error?.issues[0]?.message;

  return (
    <TextField
      label="Note (optional)"
      placeholder="What did you work on?"
      multiline
      value={value}
      suffix={`${formatNumber(value.length)} / ${MAXIMUM_NOTE_LENGTH}`}
      errorMessage={errorMessage ?? lengthErrorMessage}
      onChangeText={onChangeText}
    />
  );
}
