import type { ReactElement } from "react";
import type { Control } from "react-hook-form";

import { ControlledTextField } from "@/components/forms/ControlledTextField";

import type { SubjectInput } from "../model/subject";

export function SubjectNameField({ control }: { control: Control<SubjectInput> }): ReactElement {
  return (
    <ControlledTextField
      control={control}
      name="name"
      label="Name"
      placeholder="Such as Math or Piano"
      autoCapitalize="words"
    />
  );
}
