import { groupBy, sumBy } from "@/lib/collections";
import { type DateRange, getEnclosingRange } from "@/lib/localDate";
import { sortByName } from "@/lib/names";

import type { Question } from "./entries/question";
import {
  mergeByRowNumber,
  type RowMessage,
  SKIP_REASONS,
  type SkippedRow,
  type SkipReason,
} from "./entries/skippedRow";
import type { ImportPlan } from "./plan/buildImportPlan";
import { findImportBlocker, type ImportBlocker } from "./plan/findImportBlocker";
import { listWarnings } from "./plan/listWarnings";
import type { PlannedStudent } from "./plan/matchStudents";
import { getSubjectKey, type PlannedSubject } from "./plan/matchSubjects";
import type { PlannedLog } from "./plan/selectNewLogs";
import { type ColumnRole, getColumnName } from "./table/columnRoles";
import { getCell, type Table } from "./table/table";

export interface PreviewColumn {
  index: number;
  name: string;
  /** The first value in the column, or "" when it is empty. */
  exampleText: string;
}

export interface SkippedGroup {
  reason: SkipReason;
  /** One per row number. */
  rows: RowMessage[];
}

export type PreviewStudent = PlannedStudent & { totalMinutes: number };
export type PreviewSubject = PlannedSubject & { totalMinutes: number };

/** A summary of an ImportPlan, without its logs. */
export interface ImportPreview extends Pick<
  ImportPlan,
  "family" | "suggestedYears" | "uncoveredLogCount"
> {
  logCount: number;
  totalMinutes: number;
  range: DateRange | null;
  /** Omits columns that have neither a header nor a value. */
  columns: PreviewColumn[];
  roles: ColumnRole[];
  /** One per name in the file, so that a merged name can be changed back. */
  students: PreviewStudent[];
  subjects: PreviewSubject[];
  /** The existing types, then those that the file adds. */
  typeNames: string[];
  skippedGroups: SkippedGroup[];
  questions: Question[];
  warnings: string[];
  blocker: ImportBlocker | null;
}

export function buildImportPreview(table: Table, plan: ImportPlan): ImportPreview {
  const { file, family, logs, suggestedYears, uncoveredLogCount } = plan;
  return {
    family,
    suggestedYears,
    uncoveredLogCount,
    logCount: logs.length,
    totalMinutes: sumMinutes(logs),
    range: getEnclosingRange(logs.map(({ entry }) => entry.date)),
    columns: listColumns(table),
    roles: file.roles,
    students: addTotals(
      plan.studentsByKey,
      groupBy(logs, ({ entry }) => entry.studentName),
    ),
    subjects: addTotals(
      plan.subjectsByKey,
      groupBy(logs, ({ entry }) => getSubjectKey(entry.subjectName, entry.typeName)),
    ),
    typeNames: listTypeNames(plan),
    skippedGroups: groupSkippedRows(plan.skippedRows),
    questions: file.questions,
    warnings: listWarnings(table.headers, plan),
    blocker: findImportBlocker(plan),
  };
}

function sumMinutes(logs: readonly PlannedLog[]): number {
  return sumBy(logs, ({ entry }) => entry.durationMinutes);
}

function addTotals<Planned extends { key: string; name: string }>(
  recordsByKey: ReadonlyMap<string, Planned>,
  logsByKey: ReadonlyMap<string, PlannedLog[]>,
): (Planned & { totalMinutes: number })[] {
  return sortByName(
    [...recordsByKey].map(([key, record]) => ({
      ...record,
      key,
      totalMinutes: sumMinutes(logsByKey.get(key) ?? []),
    })),
  );
}

function listTypeNames({ family, file, subjectsByKey }: ImportPlan): string[] {
  const typeNames = new Set(family.subjectTypes.map(({ name }) => name));
  for (const { typeName } of subjectsByKey.values()) typeNames.add(typeName);
  for (const { typeName } of file.entries) typeNames.add(typeName);
  typeNames.delete("");
  return [...typeNames];
}

function listColumns({ headers, rows }: Table): PreviewColumn[] {
  return headers.flatMap((header, index) => {
    const exampleRow = rows.find((row) => getCell(row, index) !== "");
    if (header === "" && !exampleRow) return [];
    return [
      {
        index,
        name: getColumnName(header, index),
        exampleText: exampleRow ? getCell(exampleRow, index) : "",
      },
    ];
  });
}

function groupSkippedRows(skippedRows: readonly SkippedRow[]): SkippedGroup[] {
  const rowsByReason = groupBy(skippedRows, ({ reason }) => reason);
  return (Object.keys(SKIP_REASONS) as SkipReason[]).flatMap((reason) => {
    const rows = rowsByReason.get(reason);
    return rows ? [{ reason, rows: mergeByRowNumber(rows) }] : [];
  });
}
