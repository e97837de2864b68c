import type { GradeLevel } from "@/lib/gradeLevel";
import type { LogInput } from "@/modules/logs/model/activityLog";

/** One activity as the file states it. A row can hold several. */
export interface Entry extends Pick<LogInput, "date" | "durationMinutes" | "note" | "source"> {
  rowNumber: number;
  /** UNNAMED when the file has no student column. */
  studentName: string;
  gradeLevel: GradeLevel | null;
  /** UNNAMED when the file has no subject column. */
  subjectName: string;
  /** Empty when the file states no type. */
  typeName: string;
}

export const UNNAMED = "";
