import type { ReactElement } from "react";

import { TextField } from "@/components/forms/TextField";

import type { PersistedName } from "../hooks/usePersistedName";

interface ReportNameFieldProps {
  label: string;
  name: PersistedName;
}

export function ReportNameField({ label, name }: ReportNameFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      placeholder="Shown on the report"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      value={name.value}
      errorMessage={name.errorMessage}
      onChangeText={name.setValue}
    />
  );
}
