import { z } from "zod";

import type { TableRow } from "@/database/tables";
import { GRADE_LEVELS } from "@/lib/gradeLevel";
import { nameSchema } from "@/lib/names";

export interface Student extends TableRow<"students"> {
  /** The avatar color, assigned in creation order. Not stored. */
  accentColor: string;
}

export const studentInputSchema = z.object({
  name: nameSchema,
  gradeLevel: z.enum(GRADE_LEVELS, { message: "Choose a grade." }),
});

export type StudentInput = z.infer<typeof studentInputSchema>;
