import {
  copyScheduleDay,
  copyScheduleWeek,
  createScheduleItems,
  deleteScheduleItem,
  listActiveScheduleItems,
  listStudentScheduleItems,
  reorderScheduleItems,
  revertScheduleChange,
  updateScheduleItem,
} from "@/modules/schedules/data/scheduleRepository";
import type { DayCopy, WeekCopy } from "@/modules/schedules/model/scheduleCopy";
import type { ScheduleItem, WeekdayItemsInput } from "@/modules/schedules/model/scheduleItem";

import { createScheduleSeed } from "../../support/schedule";
import { buildScheduleItem, type Seed } from "../../support/seeds";
import {
  createTestDatabase,
  expectAtomicWrite,
  type TestDatabase,
} from "../../support/testDatabase";

const ART: WeekdayItemsInput = {
  subjectId: "art",
  durationMinutes: 45,
  isAway: true,
  weekdays: [1, 4],
};
const DAY_COPY: DayCopy = {
  studentId: "ada",
  sourceWeekday: 1,
  targetWeekdays: [3],
  mode: "replace",
};
const WEEK_COPY: WeekCopy = { sourceStudentId: "ada", targetStudentId: "ben", mode: "replace" };

function createDatabaseWith(...extraItems: Partial<ScheduleItem>[]) {
  return createTestDatabase(createScheduleSeed(...extraItems.map(buildScheduleItem)));
}

/** The student's subject ids in order, by weekday. */
async function readWeek(database: TestDatabase, studentId = "ada") {
  const items = await database.read((reader) => listStudentScheduleItems(reader, studentId));
  const week: Record<number, string[]> = {};
  for (const { weekday, subjectId } of items) week[weekday] = [...(week[weekday] ?? []), subjectId];
  return week;
}

test("listActiveScheduleItems omits the items of archived subjects", async () => {
  const database = await createDatabaseWith({ subjectId: "latin", sortOrder: 2 });

  const items = await database.read(listActiveScheduleItems);

  expect(items.map(({ subjectId }) => subjectId)).toEqual(["math", "pe"]);
});

describe("createScheduleItems", () => {
  test("adds one item to the end of each weekday", async () => {
    const database = await createDatabaseWith();

    await database.write((transaction) => createScheduleItems(transaction, "ada", ART));

    expect(await readWeek(database)).toEqual({ 1: ["math", "pe", "art"], 4: ["art"] });
  });

  test("adds after the last item when sortOrder has gaps", async () => {
    const database = await createDatabaseWith({ weekday: 4, sortOrder: 9 });

    await database.write((transaction) => createScheduleItems(transaction, "ada", ART));

    expect((await readWeek(database))[4]).toEqual(["math", "art"]);
  });
});

test("updateScheduleItem changes the values of one item and keeps its position", async () => {
  const database = await createDatabaseWith();

  await database.write((transaction) => updateScheduleItem(transaction, "first", ART));

  expect(await database.read(listActiveScheduleItems)).toMatchObject([
    { weekday: 1, subjectId: "art", durationMinutes: 45, isAway: true },
    { weekday: 1, subjectId: "pe", durationMinutes: 30, isAway: false },
  ]);
});

test("reorderScheduleItems stores the order of itemIds", async () => {
  const database = await createDatabaseWith();

  await database.write((transaction) => reorderScheduleItems(transaction, ["second", "first"]));

  expect(await readWeek(database)).toEqual({ 1: ["pe", "math"] });
});

describe("copyScheduleDay", () => {
  test.each([
    ["replace", ["math", "pe"]],
    ["append", ["pe", "math", "pe"]],
  ] as const)("%s gives the target %j and changes no other day", async (mode, expected) => {
    const database = await createDatabaseWith({ weekday: 2 }, { weekday: 3, subjectId: "pe" });

    await database.write((transaction) => copyScheduleDay(transaction, { ...DAY_COPY, mode }));

    expect(await readWeek(database)).toEqual({ 1: ["math", "pe"], 2: ["math"], 3: expected });
  });

  test.each(["replace", "append"] as const)("%s ignores the source as a target", async (mode) => {
    const database = await createDatabaseWith();

    await database.write((transaction) =>
      copyScheduleDay(transaction, { ...DAY_COPY, targetWeekdays: [1], mode }),
    );

    expect(await readWeek(database)).toEqual({ 1: ["math", "pe"] });
  });

  test("keeps another student's items on the target weekday", async () => {
    const database = await createDatabaseWith({ studentId: "ben", weekday: 3 });

    await database.write((transaction) => copyScheduleDay(transaction, DAY_COPY));

    expect(await readWeek(database, "ben")).toEqual({ 3: ["math"] });
  });

  test("copies durationMinutes and isAway", async () => {
    const database = await createDatabaseWith({ weekday: 2, durationMinutes: 75, isAway: true });

    await database.write((transaction) =>
      copyScheduleDay(transaction, { ...DAY_COPY, sourceWeekday: 2 }),
    );

    const items = await database.read(listActiveScheduleItems);
    expect(items.at(-1)).toMatchObject({ weekday: 3, durationMinutes: 75, isAway: true });
  });
});

describe("copyScheduleWeek", () => {
  test.each([
    ["replace", { 1: ["math", "pe"] }],
    ["append", { 1: ["art", "math", "pe"], 6: ["art"] }],
  ] as const)("%s gives the target %j", async (mode, expected) => {
    const database = await createDatabaseWith(
      { studentId: "ben", subjectId: "art", weekday: 1 },
      { studentId: "ben", subjectId: "art", weekday: 6 },
    );

    await database.write((transaction) => copyScheduleWeek(transaction, { ...WEEK_COPY, mode }));

    expect(await readWeek(database, "ben")).toEqual(expected);
  });

  test("leaves the source student's week unchanged", async () => {
    const database = await createDatabaseWith();

    await database.write((transaction) => copyScheduleWeek(transaction, WEEK_COPY));

    expect(await readWeek(database)).toEqual({ 1: ["math", "pe"] });
  });
});

test.each<[string, Seed]>([
  ["createScheduleItems", (transaction) => createScheduleItems(transaction, "ada", ART)],
  ["updateScheduleItem", (transaction) => updateScheduleItem(transaction, "first", ART)],
  ["deleteScheduleItem", (transaction) => deleteScheduleItem(transaction, "first")],
  ["reorderScheduleItems", (transaction) => reorderScheduleItems(transaction, ["second", "first"])],
  ["copyScheduleDay", (transaction) => copyScheduleDay(transaction, DAY_COPY)],
  ["copyScheduleWeek", (transaction) => copyScheduleWeek(transaction, WEEK_COPY)],
  [
    "revertScheduleChange",
    (transaction) =>
      revertScheduleChange(transaction, {
        addedItemIds: ["first"],
        removedItems: [buildScheduleItem({ weekday: 5 })],
      }),
  ],
])("%s is atomic", async (_, operation) => {
  const seed = createScheduleSeed(
    buildScheduleItem({ weekday: 3 }),
    buildScheduleItem({ studentId: "ben" }),
  );

  await expectAtomicWrite(seed, operation);
});
