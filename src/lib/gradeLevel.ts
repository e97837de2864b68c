export const GRADE_LEVELS = [
  "Pre-K",
  "K",
  "1",
  "2",
  "3",
  "4",
  "5",
  "6",
  "7",
  "8",
  "9",
  "10",
  "11",
  "12",
  "Other",
] as const;

export type GradeLevel = (typeof GRADE_LEVELS)[number];

export function formatGradeLevel(gradeLevel: GradeLevel): string {
  if (gradeLevel === "Pre-K") return "Pre-K";
  if (gradeLevel === "K") return "Kindergarten";
  if (gradeLevel === "Other") return "Other grade";
  return `Grade ${gradeLevel}`;
}
