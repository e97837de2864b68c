import { groupBy } from "@/lib/collections";
import { formatGradeLevel } from "@/lib/gradeLevel";
import { getNameKey } from "@/lib/names";

import { isWeekdayName } from "../cells/dateCell";
import { UNNAMED } from "../entries/entry";
import { quoteCell } from "../entries/skippedRow";
import type { ImportPlan } from "./buildImportPlan";
import { listGradesIn } from "./gradePeriods";

/** Ambiguities that no answer in the preview resolves. */
export function listWarnings(headers: readonly string[], plan: ImportPlan): string[] {
  return [
    ...listStackedTableWarnings(plan),
    ...listRepeatedColumnWarnings(headers, plan),
    ...listWeekdayColumnWarnings(headers),
    ...listMixedGradeWarnings(plan),
  ];
}

function listStackedTableWarnings({ file, studentsByKey }: ImportPlan): string[] {
  if (!file.hasRepeatedHeader || !studentsByKey.has(UNNAMED)) return [];
  return [
    "This file has several tables, and all of them will go to one student. If they are for different students, save each as its own file.",
  ];
}

function listWeekdayColumnWarnings(headers: readonly string[]): string[] {
  if (headers.filter(isWeekdayName).length < 2) return [];
  return [
    "This file has a column per weekday, but all of a row's time goes on that row's date. To count school days correctly, give each day its own row.",
  ];
}

/** Tables side by side, often one per student, repeat their headers. */
function listRepeatedColumnWarnings(headers: readonly string[], { file }: ImportPlan): string[] {
  const columns = headers.map((header, index) => ({ header, role: file.roles[index] }));
  for (const [nameKey, sameNameGroup] of groupBy(columns, ({ header }) => getNameKey(header))) {
    const [firstUsed, secondUsed] = sameNameGroup.filter(({ role }) => role !== "ignored");
    if (nameKey === "" || sameNameGroup.length < 2 || !firstUsed) continue;
    const outcome = secondUsed ? "all of them count for the same student" : "only one is read";
    return [
      `More than one column is named ${quoteCell(firstUsed.header)}, and ${outcome}. You can change this under Columns.`,
    ];
  }
  return [];
}

function listMixedGradeWarnings({ gradePeriods, family, suggestedYears }: ImportPlan): string[] {
  for (const [student, periods] of gradePeriods) {
    for (const year of [...family.schoolYears, ...suggestedYears]) {
      const gradeNames = listGradesIn(periods, year).map(formatGradeLevel);
      if (gradeNames.length > 1)
        return [
          `${student.name} has both ${gradeNames[0]} and ${gradeNames[1]} in ${year.name}. A school year keeps one grade, which you can correct on the student's page.`,
        ];
    }
  }
  return [];
}
