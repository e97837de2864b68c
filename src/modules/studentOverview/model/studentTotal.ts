import type { Student } from "@/modules/students/model/student";

export interface StudentTotal {
  student: Student;
  /** Logged in the active school year. Null when there is no school year. */
  totalMinutes: number | null;
}
