import type { ReactElement } from "react";

import { Field, type FieldProps } from "./Field";
import { Input, type InputProps } from "./Input";

export type TextFieldProps = FieldProps & InputProps;

export function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Input label={label} isInvalid={Boolean(errorMessage)} {...inputProps} />
    </Field>
  );
}
