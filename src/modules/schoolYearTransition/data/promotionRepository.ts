import type { Reader, Transaction } from "@/database/database";
import { ValidationError } from "@/lib/errors";
import { getToday, type LocalDate } from "@/lib/localDate";
import {
  clearPendingPromotions,
  listSchoolYears,
} from "@/modules/schoolYears/data/schoolYearRepository";
import { findPreviousYear } from "@/modules/schoolYears/model/adjacentYears";
import { canOfferPromotion, findActiveYear } from "@/modules/schoolYears/model/schoolYear";
import { listStudentGrades } from "@/modules/students/data/studentGradeRepository";
import {
  listStudents,
  setStudentArchived,
  updateStudent,
} from "@/modules/students/data/studentRepository";

import { listPromotionCandidates, type Promotion } from "../model/promotion";

/** Returns null unless the active year still offers its promotion. */
export async function loadPendingPromotion(
  reader: Reader,
  today: LocalDate,
): Promise<Promotion | null> {
  const schoolYears = await listSchoolYears(reader);
  const schoolYear = findActiveYear(schoolYears);
  if (!schoolYear || !canOfferPromotion(schoolYear, today)) return null;

  const candidates = listPromotionCandidates(
    await listStudents(reader),
    findPreviousYear(schoolYears, schoolYear.startDate),
    await listStudentGrades(reader),
  );
  return { schoolYear, candidates };
}

/** Promotes or archives each of studentIds and ends the offer. An empty array declines it. */
export async function applyPromotion(
  transaction: Transaction,
  studentIds: readonly string[],
): Promise<void> {
  const promotion = await loadPendingPromotion(transaction, getToday());
  if (!promotion) {
    throw new ValidationError("The active school year has no pending promotion", {
      userMessage: "Grades for this year are already set.",
    });
  }

  for (const { student, outcome } of promotion.candidates) {
    if (!studentIds.includes(student.id)) continue;
    if (outcome === "archive") await setStudentArchived(transaction, student.id, true);
    else await updateStudent(transaction, student.id, { name: student.name, gradeLevel: outcome });
  }
  await clearPendingPromotions(transaction, promotion.schoolYear);
}
