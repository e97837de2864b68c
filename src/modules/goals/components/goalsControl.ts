import type { Control } from "react-hook-form";

import type { YearGoals } from "../model/goal";
import type { GoalsFormValues } from "../model/goalsForm";

export type GoalsControl = Control<GoalsFormValues, unknown, YearGoals>;
