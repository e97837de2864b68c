import { REPORT_SECTIONS } from "@/modules/export/model/report";

import {
  buildGoal,
  buildLog,
  buildSchoolYear,
  buildStudent,
  buildSubject,
} from "../../support/seeds";
import { JANUARY, printReport } from "./reportRecords";
import { listElements, readRows, readText, YEAR_RANGE } from "./reportSupport";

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
