import type { Student } from "@/modules/students/model/student";

import type { AttendanceTotals } from "./report";

export type StudentPreview = Student & AttendanceTotals;

/** What a file would hold, shown before it is created. */
export type ExportPreview =
  | { format: "csv"; logCount: number }
  | { format: "report"; logCount: number; students: StudentPreview[] };
