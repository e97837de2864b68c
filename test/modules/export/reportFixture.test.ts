import expectedTotals from "../../fixtures/school-year.expected.json";
import { buildReportHtml, readRows, readText } from "./reportSupport";
import { createFixtureSeed, FIXTURE_SELECTION } from "./schoolYearFixture";

function parseMinutes(time = "") {
  const [hours, minutes] = time.split(":");
  return Number(hours) * 60 + Number(minutes);
}

describe.each(Object.entries(expectedTotals.students))(
  "the report of school-year.csv for %s",
  (studentName, expected) => {
    let html = "";

    beforeAll(async () => {
      html = await buildReportHtml(createFixtureSeed(), {
        range: FIXTURE_SELECTION.range,
        studentIds: [studentName.toLowerCase()],
      });
    });

    test("has the expected minutes per type and subject", () => {
      const rows = readRows(html, "subjects").slice(1);

      expect(Object.fromEntries(rows.map(([name, time]) => [name, parseMinutes(time)]))).toEqual({
        ...expected.minutesByType,
        ...expected.minutesBySubject,
        Total: expected.totalMinutes,
      });
    });

    test("has the expected minutes per month in the summary", () => {
      const monthRows = readRows(html, "months").slice(1, -1);

      expect(monthRows.map((row) => parseMinutes(row.at(-1)))).toEqual(
        Object.values(expected.minutesByMonth),
      );
    });

    test("has the expected minutes per month in the attendance record", () => {
      const hoursRow = readRows(html, "calendar").at(-1);

      expect(hoursRow?.slice(1).map(parseMinutes)).toEqual(Object.values(expected.minutesByMonth));
    });

    test("has the expected school day count", () => {
      expect(readText(html)).toContain(`Total hours ${expected.schoolDayCount} School days`);
    });
  },
);
