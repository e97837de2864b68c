import type { Goal } from "@/modules/goals/model/goal";
import type { DayOff } from "@/modules/schoolYears/model/dayOff";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { Student } from "@/modules/students/model/student";

export interface SchoolYearDetail {
  schoolYear: SchoolYear;
  goals: Goal[];
  daysOff: DayOff[];
  /** Includes archived students. */
  students: Student[];
  hasEditedQuarters: boolean;
}
