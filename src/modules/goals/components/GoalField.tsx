import type { ReactElement } from "react";

import { ControlledTextField } from "@/components/forms/ControlledTextField";

import type { GoalEntry } from "../model/goalsForm";
import type { GoalsControl } from "./goalsControl";

interface GoalFieldProps {
  control: GoalsControl;
  entry: GoalEntry;
  entryIndex: number;
  /** The default that applies while entry.text is blank, or "" when there is none. */
  inheritedText: string;
}

export function GoalField({
  control,
  entry,
  entryIndex,
  inheritedText,
}: GoalFieldProps): ReactElement {
  const unitName = entry.metric === "schoolDays" ? "days" : "hours";
  const isInherited = entry.text === "" && inheritedText !== "";

  return (
    <ControlledTextField
      control={control}
      name={`entries.${entryIndex}.text`}
      label={entry.label}
      placeholder={inheritedText || "No goal"}
      suffix={isInherited ? `${unitName}, like everyone` : unitName}
      inputMode={entry.metric === "schoolDays" ? "numeric" : "decimal"}
    />
  );
}
