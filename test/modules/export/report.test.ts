import type { Dataset } from "@/database/tables";
import { REPORT_SECTIONS, type ReportRequest } from "@/modules/export/model/report";

import {
  buildGoal,
  buildLog,
  buildSchoolDayGoal,
  buildSchoolYear,
  buildStudent,
  buildSubject,
  CORE_TYPE_ID,
  createSeed,
  ELECTIVE_TYPE_ID,
} from "../../support/seeds";
import { buildReportHtml, listElements, readRows, readText, YEAR_RANGE } from "./reportSupport";

const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };

function printReport(records: Partial<Dataset>, request?: Partial<ReportRequest>) {
  const seed = createSeed({
    schoolYears: [buildSchoolYear(YEAR_RANGE)],
    subjects: [buildSubject(), buildSubject({ name: "Art", typeId: ELECTIVE_TYPE_ID })],
    activityLogs: [buildLog()],
    ...records,
  });
  return buildReportHtml(seed, request);
}

describe("document", () => {
  test("names the school, period, student, stored grade, year and parent", async () => {
    const html = await printReport(
      { studentGrades: [{ studentId: "ada", schoolYearId: "current", gradeLevel: "2" }] },
      { range: JANUARY, quarterNumber: 2, schoolName: "Maple Hill", parentName: "Rachel" },
    );

    expect(readText(html)).toContain(
      "Maple Hill Record of Instruction Quarter 2 Jan 1, 2027 – Jan 31, 2027 " +
        "Student Ada Grade level Grade 2 School year 2026/27 Parent or guardian Rachel",
    );
  });

  test("omits a student who has no log in the period", async () => {
    const html = await printReport(
      { students: [buildStudent(), buildStudent({ name: "Ben" })] },
      { studentIds: ["ada", "ben"] },
    );

    expect(listElements(html, "article")).toEqual([expect.stringContaining("Ada")]);
  });

  test("prints the requested sections in a fixed order", async () => {
    const html = await printReport({}, { sections: ["dailyLog", "attendance"] });

    expect(listElements(html, "h[12]")).toEqual(["Attendance Record", "Daily Log"]);
  });

  test("has one signature line without the summary too", async () => {
    const html = await printReport({}, { sections: ["attendance", "material"] });

    expect(readText(html).match(/Signature of parent or guardian/g)).toHaveLength(1);
  });

  test("escapes every name and note", async () => {
    const text = "<img src=x onerror=alert(1)>";

    const html = await printReport(
      {
        students: [buildStudent({ id: "ada", name: text })],
        schoolYears: [buildSchoolYear({ ...YEAR_RANGE, name: text })],
        subjectTypes: [{ id: "type", name: text, sortOrder: 2 }],
        subjects: [buildSubject({ id: "math", name: text, typeId: "type" })],
        goals: [buildGoal({ typeId: "type" })],
        activityLogs: [buildLog({ note: text })],
      },
      { sections: REPORT_SECTIONS, schoolName: text, parentName: text },
    );

    expect(html).not.toContain("<img");
    expect(readText(html)).toContain(text);
  });
});

describe("summary", () => {
  test("sums 180 logs of 20 minutes to 60 h", async () => {
    const activityLogs = Array.from({ length: 180 }, (_, index) =>
      buildLog({ date: `2026-09-1${index % 10}`, durationMinutes: 20 }),
    );

    expect(readText(await printReport({ activityLogs }))).toContain(" 60 h Total hours");
  });

  test("adds at-home and away columns when a log is away", async () => {
    const html = await printReport({
      activityLogs: [buildLog(), buildLog({ durationMinutes: 90, isAway: true })],
    });

    expect(readRows(html, "subjects")).toEqual([
      ["Type and subject", "At home", "Away", "Total"],
      ["Core", "0:45", "1:30", "2:15"],
      ["Math", "0:45", "1:30", "2:15"],
      ["Total", "0:45", "1:30", "2:15"],
    ]);
  });

  test("puts the year to date beside part of a year", async () => {
    const html = await printReport(
      {
        activityLogs: [
          buildLog({ date: "2026-07-31" }),
          buildLog({ date: "2026-08-01", subjectId: "art", durationMinutes: 30 }),
          buildLog({ date: "2027-01-31" }),
          buildLog({ date: "2027-02-01" }),
        ],
      },
      { range: JANUARY },
    );

    expect(readRows(html, "subjects")).toEqual([
      ["Type and subject", "This period", "Year to date"],
      ["Core", "0:45", "0:45"],
      ["Math", "0:45", "0:45"],
      ["Elective", "–", "0:30"],
      ["Art", "–", "0:30"],
      ["Total", "0:45", "1:15"],
    ]);
  });

  test("compares the student's effective goals with the year to date only", async () => {
    const html = await printReport(
      {
        goals: [
          buildGoal({ typeId: CORE_TYPE_ID, isHomeOnly: true, targetMinutes: 90 }),
          buildGoal({ targetMinutes: 60 }),
          buildGoal({ studentId: "ada", targetMinutes: 106 }),
        ],
        schoolDayGoals: [buildSchoolDayGoal()],
        activityLogs: [
          buildLog({ date: "2026-09-01", durationMinutes: 60, isAway: true }),
          buildLog(),
        ],
      },
      { range: JANUARY },
    );

    expect(readRows(html, "goals")).toEqual([
      ["Goal", "Year to date", "Target", "Progress"],
      ["Overall", "1:45", "1:46", "99%"],
      ["Core at home", "0:45", "1:30", "50%"],
      ["School days", "2", "180", "1%"],
    ]);
  });

  test("clips the first and last month of the month-by-type table to the period", async () => {
    const html = await printReport(
      {
        activityLogs: [
          buildLog({ date: "2026-09-14" }),
          buildLog({ date: "2026-09-15" }),
          buildLog({ date: "2026-11-10", subjectId: "art" }),
          buildLog({ date: "2026-11-11" }),
        ],
      },
      { range: { startDate: "2026-09-15", endDate: "2026-11-10" } },
    );

    expect(readRows(html, "months")).toEqual([
      ["Month", "Core", "Elective", "Total"],
      ["Sep 2026", "0:45", "–", "0:45"],
      ["Oct 2026", "–", "–", "–"],
      ["Nov 2026", "–", "0:45", "0:45"],
      ["Total", "0:45", "0:45", "1:30"],
    ]);
  });

  test("keeps every subject when the table splits into two columns", async () => {
    const subjects = Array.from({ length: 25 }, (_, index) =>
      buildSubject({ name: `Unit ${index}` }),
    );

    const html = await printReport({
      subjects,
      activityLogs: subjects.map(({ id }) => buildLog({ subjectId: id })),
    });

    expect(listElements(html, "table", "subjects")).toHaveLength(2);
    expect(listElements(html, "tr", "subject")).toHaveLength(25);
  });
});

describe("attendance", () => {
  test("marks logged days, short days, weekends and unlogged days within the period", async () => {
    const html = await printReport(
      {
        schoolYears: [buildSchoolYear({ ...YEAR_RANGE, minimumDayMinutes: 240 })],
        activityLogs: [
          buildLog({ date: "2027-01-04", durationMinutes: 240 }),
          buildLog({ date: "2027-01-05", durationMinutes: 239 }),
        ],
      },
      { range: { startDate: "2027-01-02", endDate: "2027-01-06" } },
    );

    expect(readRows(html, "calendar").filter(([, cell]) => cell !== "")).toEqual([
      ["Day", "Jan 2027"],
      ["2", "Sat"],
      ["3", "Sun"],
      ["4", "4:00"],
      ["5", "(3:59)"],
      ["6", "–"],
      ["Days", "1"],
      ["Hours", "7:59"],
    ]);
  });

  test("states the minimum for a school day", async () => {
    const html = await printReport({
      schoolYears: [buildSchoolYear({ ...YEAR_RANGE, minimumDayMinutes: 240 })],
    });

    expect(readText(html)).toContain("A school day is a date with at least 4 h logged.");
  });
});

describe("material covered", () => {
  test("lists the distinct notes of each subject in date order", async () => {
    const html = await printReport(
      {
        activityLogs: [
          buildLog({ date: "2027-01-06", note: "fractions" }),
          buildLog({ date: "2027-01-05", note: "Decimals" }),
          buildLog({ date: "2027-01-04", note: "Fractions" }),
          buildLog({ subjectId: "art", note: "Clay" }),
          buildLog(),
        ],
      },
      { sections: ["material"] },
    );

    expect(listElements(html, "(?:h3|li)")).toEqual([
      "Art",
      "Clay",
      "Math",
      "Fractions",
      "Decimals",
    ]);
  });

  test("says when there are no notes", async () => {
    const html = await printReport({}, { sections: ["material"] });

    expect(readText(html)).toContain("No notes were logged in this period.");
  });
});

test("the daily log has every entry with daily and running totals", async () => {
  const html = await printReport(
    {
      activityLogs: [
        buildLog({ date: "2027-01-05", durationMinutes: 50 }),
        buildLog({ date: "2027-01-04", note: "Lesson 4" }),
        buildLog({ date: "2027-01-04", subjectId: "art", durationMinutes: 30, isAway: true }),
      ],
    },
    { sections: ["dailyLog"] },
  );

  expect(readRows(html, "entries").slice(1)).toEqual([
    ["Mon, Jan 4, 2027", "Art (away)", "", "0:30", "", ""],
    ["", "Math", "Lesson 4", "0:45", "1:15", "1:15"],
    ["Tue, Jan 5, 2027", "Math", "", "0:50", "0:50", "2:05"],
  ]);
});
