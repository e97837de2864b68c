import {
  buildGoal,
  buildLog,
  buildSchoolDayGoal,
  buildSubject,
  CORE_TYPE_ID,
} from "../../support/seeds";
import { JANUARY, printReport } from "./reportRecords";
import { listElements, readRows, readText } from "./reportSupport";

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
