import { readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

import type { GradeLevel } from "@/lib/gradeLevel";
import type { ActivityLog } from "@/modules/logs/model/activityLog";

import expectedTotals from "../../fixtures/school-year.expected.json";
import {
  buildLog,
  buildSchoolYear,
  buildStudent,
  buildSubject,
  CORE_TYPE_ID,
  createSeed,
  ELECTIVE_TYPE_ID,
} from "../../support/seeds";

interface FixtureRow {
  Date: string;
  Student: string;
  Grade: GradeLevel;
  Subject: string;
  "Subject Type": keyof typeof TYPE_IDS;
  Minutes: string;
  Note: string;
  Source: ActivityLog["source"];
}

const TYPE_IDS = { Core: CORE_TYPE_ID, Elective: ELECTIVE_TYPE_ID, Service: "service" };

export const FIXTURE_CSV = readFileSync(
  path.join(__dirname, "../../fixtures/school-year.csv"),
  "utf8",
);

export const FIXTURE_SELECTION = {
  range: { startDate: expectedTotals.startDate, endDate: expectedTotals.endDate },
  studentIds: ["zoë", "ben", "ada"],
};

/** Inserts the logs in reverse, so the order of an export cannot come from the insertion order. */
export function createFixtureSeed() {
  const { data } = Papa.parse<FixtureRow>(FIXTURE_CSV, { header: true, skipEmptyLines: true });
  const rows = data.reverse();
  const gradesByStudentName = new Map(rows.map((row) => [row.Student, row.Grade]));
  const typesBySubjectName = new Map(rows.map((row) => [row.Subject, row["Subject Type"]]));

  return createSeed({
    schoolYears: [buildSchoolYear({ name: "2025/26", ...FIXTURE_SELECTION.range })],
    students: [...gradesByStudentName].map(([name, gradeLevel]) =>
      buildStudent({ name, gradeLevel }),
    ),
    subjectTypes: [{ id: TYPE_IDS.Service, name: "Service", sortOrder: 2 }],
    subjects: [...typesBySubjectName].map(([name, typeName]) =>
      buildSubject({ name, typeId: TYPE_IDS[typeName] }),
    ),
    activityLogs: rows.map((row) =>
      buildLog({
        date: row.Date,
        studentId: row.Student.toLowerCase(),
        subjectId: row.Subject.toLowerCase(),
        durationMinutes: Number(row.Minutes),
        note: row.Note || null,
        source: row.Source,
      }),
    ),
  });
}
