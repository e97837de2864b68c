import type { Answers } from "@/modules/import/model/entries/question";

import { inspectCsv } from "../../support/spreadsheets";

function readDates(dateCells: string[], answers?: Answers) {
  return inspectCsv(["Date,Minutes", ...dateCells.map((cell) => `${cell},45`)], { answers });
}

function readDurations(durationCells: string[], answers?: Answers) {
  return inspectCsv(["Date,Duration", ...durationCells.map((cell) => `2026-09-14,${cell}`)], {
    answers,
  });
}

describe("date order", () => {
  test("a later value decides it for the whole file", async () => {
    expect(await readDates(["1/10/2026", "14/10/2026"])).toMatchObject({
      dates: ["2026-10-01", "2026-10-14"],
      questions: [],
    });
  });

  test("an open order defaults to month first and asks", async () => {
    expect(await readDates(["1/10/2026"])).toMatchObject({
      dates: ["2026-01-10"],
      questions: ["Which date is “1/10/2026”? Using: January 10"],
    });
  });

  test("an open order defaults to day first for dots", async () => {
    expect((await readDates(["01.10.2026"])).dates).toEqual(["2026-10-01"]);
  });

  test("the answer replaces the default", async () => {
    expect((await readDates(["1/10/2026"], { dateOrder: "dayFirst" })).dates).toEqual([
      "2026-10-01",
    ]);
  });

  test("conflicting values follow the majority and ask", async () => {
    expect(await readDates(["9/14/2026", "9/15/2026", "16/9/2026"])).toMatchObject({
      errorRowNumbers: [4],
      questions: [expect.stringContaining("“16/9/2026”")],
    });
  });
});

describe("dates without a year", () => {
  test("run across New Year in any row order", async () => {
    expect(await readDates(["5 Jan", "14-Dec", "Sep 14"])).toMatchObject({
      dates: ["2027-01-05", "2026-12-14", "2026-09-14"],
      questions: ["Which year is “Sep 14” in? Using: 2026"],
    });
  });

  test("take the answered year", async () => {
    expect((await readDates(["9/14", "1/15"], { firstYear: 2024 })).dates).toEqual([
      "2024-09-14",
      "2025-01-15",
    ]);
  });
});

describe("bare numbers", () => {
  test("a number above 12 makes them minutes", async () => {
    expect(await readDurations(["10", "45"])).toMatchObject({ durations: [10, 45], questions: [] });
  });

  test("a fraction makes them hours", async () => {
    expect(await readDurations(["2", "1.5"])).toMatchObject({
      durations: [120, 90],
      questions: [],
    });
  });

  test("small whole numbers default to hours and ask", async () => {
    expect(await readDurations(["1", "2"])).toMatchObject({
      durations: [60, 120],
      questions: ["Does a number like “1” mean hours or minutes? Using: Hours"],
    });
  });

  test("the answer replaces the default", async () => {
    expect((await readDurations(["5", "6"], { numberUnit: "hours" })).durations).toEqual([
      300, 360,
    ]);
  });

  test("a fraction among minutes is unusable rather than 2 minutes", async () => {
    expect(await readDurations(["45", "30", "1.5"])).toMatchObject({
      durations: [45, 30],
      errorRowNumbers: [4],
    });
  });
});

test("values such as 45:00 make 10:00 minutes and seconds", async () => {
  expect(await readDurations(["45:00", "30:00", "10:00"])).toMatchObject({
    durations: [45, 30, 10],
    questions: ["What does a time like “45:00” show? Using: Minutes and seconds"],
  });
});

describe("Hours and Minutes as parts of one duration", () => {
  const csv = ["Date,Hours,Minutes", "2026-09-14,1,30", "2026-09-15,,45"];

  test("asks which counts", async () => {
    expect((await inspectCsv(csv)).questions).toEqual([
      "Row 2 has “1” for hours and “30” for minutes. Which counts? Using: Only the minutes",
    ]);
  });

  test("adds them when answered so", async () => {
    expect((await inspectCsv(csv, { answers: { isHoursColumnAdded: true } })).durations).toEqual([
      90, 45,
    ]);
  });
});

describe("hours such as 1.15 and 0.45", () => {
  const csv = ["Date,Hours", "2026-09-14,1.15", "2026-09-15,0.3", "2026-09-16,2"];

  test("default to decimals and ask", async () => {
    expect((await inspectCsv(csv)).questions).toEqual([
      "How long is “1.15” hours? Using: 1 h 9 min",
    ]);
  });

  test("are hours and minutes when answered so", async () => {
    expect((await inspectCsv(csv, { answers: { isFractionMinutes: true } })).durations).toEqual([
      75, 30, 120,
    ]);
  });
});
