import type { Reader } from "@/database/database";
import { type DateRange, intersectRanges, isInRange } from "@/lib/localDate";
import { listGoals } from "@/modules/goals/data/goalRepository";
import { listEffectiveGoals } from "@/modules/goals/model/goal";
import { listDailyTotals, listSubjectTotals } from "@/modules/progress/data/totalsRepository";
import { calculateGoalProgress } from "@/modules/progress/model/goalProgress";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import { listStudentGrades } from "@/modules/students/data/studentGradeRepository";
import { listStudents } from "@/modules/students/data/studentRepository";
import type { Student } from "@/modules/students/model/student";
import { listSubjects } from "@/modules/subjects/data/subjectRepository";
import { listSubjectTypes } from "@/modules/subjects/data/subjectTypeRepository";

import { rankSubjects } from "../model/exportLog";
import { formatReportGrade } from "../model/formatReportGrade";
import {
  findEnclosingYear,
  getYearToDateRange,
  groupDaysByMonth,
  markSchoolDays,
  type RangeTotals,
  type Report,
  type ReportContext,
  type ReportRequest,
  type StudentReport,
  sumAttendance,
} from "../model/report";
import { listExportLogs } from "./exportLogRepository";

export async function loadReport(reader: Reader, request: ReportRequest): Promise<Report> {
  const allYears = await listSchoolYears(reader);
  const context: ReportContext = {
    ...request,
    schoolYears: allYears.filter((year) => intersectRanges(year, request.range)).reverse(),
    enclosingYear: findEnclosingYear(allYears, request.range),
    subjectTypes: await listSubjectTypes(reader),
    subjects: rankSubjects(await listSubjects(reader)),
  };

  const studentReports: StudentReport[] = [];
  for (const student of await listStudents(reader)) {
    if (!request.studentIds.includes(student.id)) continue;
    const studentReport = await loadStudentReport(reader, student, context);
    if (studentReport) studentReports.push(studentReport);
  }
  return { ...context, studentReports };
}

/** Returns null when student has no log in range. */
async function loadStudentReport(
  reader: Reader,
  student: Student,
  { range, sections, schoolYears, enclosingYear, subjects }: ReportContext,
): Promise<StudentReport | null> {
  const period = await loadRangeTotals(reader, student.id, range, schoolYears);
  if (period.days.length === 0) return null;

  const yearToDateRange = enclosingYear && getYearToDateRange(enclosingYear, range);
  const yearToDate =
    yearToDateRange && (await loadRangeTotals(reader, student.id, yearToDateRange, schoolYears));
  const { subjectTotals, schoolDayCount } = yearToDate ?? period;
  const goals = enclosingYear ? await listGoals(reader, enclosingYear.id) : [];
  const loggedYears = schoolYears.filter((year) =>
    period.days.some(({ date }) => isInRange(date, year)),
  );
  const hasNoteSection = sections.includes("material") || sections.includes("dailyLog");

  return {
    studentName: student.name,
    gradeText: formatReportGrade(student, loggedYears, await listStudentGrades(reader)),
    period,
    yearToDate,
    months: await listMonthTotals(reader, student.id, period),
    goals: listEffectiveGoals(goals, student.id).map((goal) =>
      calculateGoalProgress(goal, subjectTotals, schoolDayCount),
    ),
    logs: hasNoteSection
      ? await listExportLogs(reader, { range, studentIds: [student.id] }, subjects)
      : [],
  };
}

async function loadRangeTotals(
  reader: Reader,
  studentId: string,
  range: DateRange,
  schoolYears: readonly SchoolYear[],
): Promise<RangeTotals> {
  const days = markSchoolDays(await listDailyTotals(reader, [studentId], range), schoolYears);
  const subjectTotals = await listSubjectTotals(reader, [studentId], range);
  return { range, days, subjectTotals, ...sumAttendance(days) };
}

async function listMonthTotals(
  reader: Reader,
  studentId: string,
  period: RangeTotals,
): Promise<RangeTotals[]> {
  const months: RangeTotals[] = [];
  for (const { range, days } of groupDaysByMonth(period.range, period.days)) {
    const subjectTotals = await listSubjectTotals(reader, [studentId], range);
    months.push({ range, days, subjectTotals, ...sumAttendance(days) });
  }
  return months;
}
