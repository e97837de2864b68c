import { GRADE_LEVELS, type GradeLevel } from "@/lib/gradeLevel";

import { normalizeValue } from "./normalizeValue";

const ORDINAL_NAMES =
  "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth".split(" ");

/** Reads "3", "3rd", "Grade 3", "third" and "Kindergarten". Returns null for a score such as "A". */
export function parseGradeLevel(text: string): GradeLevel | null {
  const value = normalizeValue(text).replace(/grade|[\s-]/g, "");
  if (/^(pk|prek(indergarten)?|preschool)$/.test(value)) return "Pre-K";
  if (/^k(g|inder(garten)?)?$/.test(value)) return "K";
  if (value === "other") return "Other";

  const gradeNumber =
    Number(value.replace(/(st|nd|rd|th)$/, "")) || ORDINAL_NAMES.indexOf(value) + 1;
  return GRADE_LEVELS.find((gradeLevel) => gradeLevel === String(gradeNumber)) ?? null;
}
