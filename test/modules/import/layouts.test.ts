import { buildStudent, createSeed } from "../../support/seeds";
import { BASIC_HEADER, inspectCsv } from "../../support/spreadsheets";

describe("a row per activity", () => {
  test("Minutes wins over Hours", async () => {
    expect((await inspectCsv(["Date,Hours,Minutes", "2026-09-14,0.3,20"])).durations).toEqual([20]);
  });

  test("Hours applies where Minutes is empty", async () => {
    expect((await inspectCsv(["Date,Hours,Minutes", "2026-09-14,2,"])).durations).toEqual([120]);
  });

  test("Time beside Minutes is not a duration", async () => {
    const { errors } = await inspectCsv(["Date,Time,Minutes", "2026-09-14,9:00,"]);

    expect(errors).toEqual([{ rowNumber: 2, message: "The time spent is missing." }]);
  });

  test("a count column is not a subject", async () => {
    const { summaries } = await inspectCsv(["Date,Minutes,Pages,Stickers", "2026-09-14,45,12,2"]);

    expect(summaries).toEqual(["2026-09-14 Ada Math 45"]);
  });

  test("Activity beside Subject is the note", async () => {
    const { logs } = await inspectCsv(["Date,Activity,Subject,Minutes", "2026-09-14,Clay,Art,45"]);

    expect(logs).toMatchObject([{ subject: "Art", note: "Clay" }]);
  });

  test("the name in a tracker's export is not a student", async () => {
    const { summaries } = await inspectCsv([
      "Date,Client,Project,Hours,First Name",
      "2026-09-14,,Art,0.5,Mom",
    ]);

    expect(summaries).toEqual(["2026-09-14 Ada Art 30"]);
  });

  test("start and end timestamps supply the date", async () => {
    const { summaries } = await inspectCsv([
      "activity name,time started,time ended",
      "Art,2026-09-14 23:30:00,2026-09-15 00:15:00",
    ]);

    expect(summaries).toEqual(["2026-09-14 Ada Art 45"]);
  });

  test("reports a timer that ran for more than a day", async () => {
    const { errors } = await inspectCsv(["Start,End", "2026-09-14 10:00,2026-09-15 11:00"]);

    expect(errors).toEqual([{ rowNumber: 2, message: "It starts and ends on different days." }]);
  });

  test("reports an end time before the start time", async () => {
    const { errors } = await inspectCsv(["Date,Start,End", "2026-09-14,10:00,9:45"]);

    expect(errors).toEqual([
      { rowNumber: 2, message: "It ends at “9:45”, before it starts at “10:00”." },
    ]);
  });
});

describe("a column per subject", () => {
  test("a header's unit applies to its column", async () => {
    const inspection = await inspectCsv(["Date,Math (min),Art hours", "2026-09-14,10,2"]);

    expect(inspection).toMatchObject({
      summaries: ["2026-09-14 Ada Math 10", "2026-09-14 Ada Art 120"],
      questions: [],
    });
  });

  test("day counts and totals are not subjects", async () => {
    const { durations } = await inspectCsv([
      "Week,Day #,Date,Math,Art,Hours,Running Total",
      "1,1,2026-09-14,45,15,1,60",
    ]);

    expect(durations).toEqual([45, 15]);
  });

  test("Projects with durations is a subject", async () => {
    const { summaries } = await inspectCsv(["Date,Projects,Total", "2026-09-14,45,45"]);

    expect(summaries).toEqual(["2026-09-14 Ada Projects 45"]);
  });

  test("warns about a column per weekday", async () => {
    const { questions } = await inspectCsv([
      "Week of,Subject,Mon,Tue,Total",
      "2026-09-14,Art,45,30,75",
    ]);

    expect(questions).toEqual([expect.stringContaining("a column per weekday")]);
  });

  test("dashes and n/a are no activity", async () => {
    const inspection = await inspectCsv(["Date,Math,Art", "2026-09-14,45,-", "2026-09-15,n/a,30"]);

    expect(inspection).toMatchObject({ durations: [45, 30], errors: [] });
  });

  test("an unusable cell leaves the rest of its row", async () => {
    const inspection = await inspectCsv([
      "Date,Math,Art",
      "2026-09-14,45,30",
      "2026-09-15,60,clay",
    ]);

    expect(inspection).toMatchObject({
      durations: [45, 30, 60],
      errors: [{ rowNumber: 3, message: "Art: “clay” isn't a length of time." }],
    });
  });

  test("an unlabeled subtotal is reported and does not decide the unit", async () => {
    const inspection = await inspectCsv(["Date,Math", "2026-09-14,1.5", ",22"]);

    expect(inspection).toMatchObject({ durations: [90], errorRowNumbers: [3], questions: [] });
  });

  test("a check mark is unusable by default", async () => {
    expect(await inspectCsv(["Date,Math", "2026-09-14,✓"])).toMatchObject({
      errorRowNumbers: [2],
      questions: ["How long is a lesson marked “✓”? Using: Leave them out"],
    });
  });

  test("a check mark takes the answered duration", async () => {
    const { durations } = await inspectCsv(
      ["Date,Math,Art", "2026-09-14,TRUE,x", "2026-09-15,FALSE,"],
      { answers: { checkMarkMinutes: 30 } },
    );

    expect(durations).toEqual([30, 30]);
  });

  test("a column named after an existing student is that student's", async () => {
    const seed = createSeed({ students: [buildStudent(), buildStudent({ name: "Ben" })] });

    const { summaries } = await inspectCsv(["Date,Subject,Ada,Ben", "2026-09-14,Art,45,30"], {
      seed,
    });

    expect(summaries).toEqual(["2026-09-14 Ada Art 45", "2026-09-14 Ben Art 30"]);
  });

  test("warns about tables side by side", async () => {
    const { questions } = await inspectCsv([",Ada,Ben", "Date,Math,Math", "2026-09-14,45,30"]);

    expect(questions).toEqual([expect.stringContaining("More than one column is named “Math”")]);
  });

  test("warns about stacked tables without a student column", async () => {
    const { questions } = await inspectCsv([
      "Ada",
      "Date,Math",
      "2026-09-14,45",
      "Ben",
      "Date,Math",
      "2026-09-14,30",
    ]);

    expect(questions).toEqual([expect.stringContaining("This file has several tables")]);
  });
});

describe("a date written once", () => {
  test("applies with its student to the rows beneath", async () => {
    expect(
      await inspectCsv([BASIC_HEADER, "2026-09-14,Ada,Math,45", ",,Art,30", ",Ben,Math,20"]),
    ).toMatchObject({
      summaries: ["2026-09-14 Ada Math 45", "2026-09-14 Ada Art 30", "2026-09-14 Ben Math 20"],
      questions: ["What about rows with no date, like row 3? Using: Use the date above"],
    });
  });

  test("is not the default in a file that repeats its dates", async () => {
    const { errors } = await inspectCsv([
      BASIC_HEADER,
      "2026-09-14,Ada,Math,45",
      "2026-09-14,Ada,Art,30",
      ",Ada,PE,20",
    ]);

    expect(errors).toEqual([{ rowNumber: 4, message: "The date is missing." }]);
  });

  test("does not apply to another weekday", async () => {
    const { errorRowNumbers } = await inspectCsv([
      "Date,Day,Subject,Minutes",
      "2026-09-14,Mon,Math,45",
      ",Tue,Math,30",
    ]);

    expect(errorRowNumbers).toEqual([3]);
  });
});

describe("names", () => {
  async function readStudents(studentCells: string[]) {
    return inspectCsv([
      BASIC_HEADER,
      ...studentCells.map((cell) => `2026-09-14,"${cell}",Math,45`),
    ]);
  }

  test("the first spelling wins", async () => {
    const { students } = await readStudents(["Zoë", "ZOË", "Zoe\u0308", "Zoë."]);

    expect(students).toEqual(["Zoë", "Zoë", "Zoë", "Zoë"]);
  });

  test.each(["Ada & Ben", "Ada and Ben", "Ada/Ben"])("%s is two students", async (cell) => {
    expect(await readStudents([cell])).toMatchObject({
      students: ["Ada", "Ben"],
      questions: [`Who is “${cell}”? Using: 2 students`],
    });
  });

  test("a comma after a student's name separates students", async () => {
    expect((await readStudents(["Ada", "Ada, Ben"])).students).toEqual(["Ada", "Ada", "Ben"]);
  });

  test("a comma after a surname does not", async () => {
    expect((await readStudents(["Smith, Ada"])).students).toEqual(["Smith, Ada"]);
  });

  test("Both is the two students in the file", async () => {
    expect((await readStudents(["Ada", "Ben", "Both"])).students).toEqual([
      "Ada",
      "Ben",
      "Ada",
      "Ben",
    ]);
  });

  test("Both among three students is unusable", async () => {
    expect((await readStudents(["Ada", "Ben", "Cora", "Both"])).errorRowNumbers).toEqual([5]);
  });

  test("a name above 60 characters is unusable", async () => {
    expect((await readStudents(["a".repeat(60), "b".repeat(61)])).errorRowNumbers).toEqual([3]);
  });
});
