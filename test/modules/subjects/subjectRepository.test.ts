import {
  createSubject,
  deleteSubject,
  loadSubjectUsage,
  listSubjects,
  setSubjectArchived,
  updateSubject,
} from "@/modules/subjects/data/subjectRepository";

import {
  buildLog,
  buildScheduleItem,
  buildStudent,
  buildSubject,
  CORE_TYPE_ID,
  createSeed,
  ELECTIVE_TYPE_ID,
  type Seed,
  seedSingleStudent,
} from "../../support/seeds";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";

const CORE_MATH = { name: "Math", typeId: CORE_TYPE_ID, color: "#2B5797" };
const ELECTIVE_MATH = { ...CORE_MATH, typeId: ELECTIVE_TYPE_ID };
const DUPLICATE_NAME_ERROR = {
  fieldName: "name",
  userMessage: "This type already has a subject with this name.",
};

describe("listSubjects", () => {
  test("sorts by name, ignoring letter case and comparing numbers by value", async () => {
    const subjects = ["Unit 10", "art", "Unit 2"].map((name) => buildSubject({ name }));
    const database = await createTestDatabase(createSeed({ subjects }));

    const sortedSubjects = await database.read(listSubjects);

    expect(sortedSubjects.map(({ name }) => name)).toEqual(["art", "Unit 2", "Unit 10"]);
  });

  test("adds the type to the displayName of subjects that share a name", async () => {
    const subjects = [
      buildSubject({ name: "Art" }),
      buildSubject(),
      buildSubject({ id: "other", ...ELECTIVE_MATH }),
    ];
    const database = await createTestDatabase(createSeed({ subjects }));

    const displayNames = (await database.read(listSubjects)).map(({ displayName }) => displayName);

    expect(displayNames).toEqual(["Art", "Math (Core)", "Math (Elective)"]);
  });
});

describe("createSubject", () => {
  test("rejects a name that differs only by case and Unicode normalization", async () => {
    const database = await createTestDatabase(
      createSeed({ subjects: [buildSubject({ name: "Español" })] }),
    );

    const result = database.write((transaction) =>
      createSubject(transaction, { ...CORE_MATH, name: "ESPAN\u0303OL" }),
    );

    await expect(result).rejects.toMatchObject(DUPLICATE_NAME_ERROR);
  });

  test("rejects the name of an archived subject and mentions Restore", async () => {
    const database = await createTestDatabase(
      createSeed({ subjects: [buildSubject({ isArchived: true })] }),
    );

    const result = database.write((transaction) => createSubject(transaction, CORE_MATH));

    await expect(result).rejects.toMatchObject({
      userMessage: "An archived subject has this name. You can restore it in Subjects & Types.",
    });
  });

  test("accepts a name that only another type has", async () => {
    const database = await createTestDatabase(seedSingleStudent);

    await database.write((transaction) => createSubject(transaction, ELECTIVE_MATH));

    expect((await database.readTables()).subjects).toHaveLength(2);
  });
});

describe("updateSubject", () => {
  test("accepts a change of letter case in the subject's own name", async () => {
    const database = await createTestDatabase(seedSingleStudent);

    await database.write((transaction) =>
      updateSubject(transaction, "math", { ...CORE_MATH, name: "MATH" }),
    );

    expect((await database.readTables()).subjects).toMatchObject([{ name: "MATH" }]);
  });

  test("rejects a move to a type that has the same name", async () => {
    const subjects = [buildSubject(), buildSubject({ id: "other", ...ELECTIVE_MATH })];
    const database = await createTestDatabase(createSeed({ subjects }));

    const result = database.write((transaction) => updateSubject(transaction, "other", CORE_MATH));

    await expect(result).rejects.toMatchObject(DUPLICATE_NAME_ERROR);
  });

  test("rejects an unknown subjectId", async () => {
    const database = await createTestDatabase();

    const result = database.write((transaction) => updateSubject(transaction, "math", CORE_MATH));

    await expect(result).rejects.toThrow("No subject has id math");
  });
});

describe("deleteSubject", () => {
  test("rejects a subject that has logs", async () => {
    const database = await createTestDatabase(
      createSeed({ activityLogs: [buildLog(), buildLog()] }),
    );

    const result = database.write((transaction) => deleteSubject(transaction, "math"));

    await expect(result).rejects.toThrow("Subject math is referenced by 2 logs");
  });

  test("deletes the subject's schedule items and no others", async () => {
    const database = await createTestDatabase(
      createSeed({
        subjects: [buildSubject(), buildSubject({ name: "Art" })],
        scheduleItems: [buildScheduleItem(), buildScheduleItem({ subjectId: "art" })],
      }),
    );

    await database.write((transaction) => deleteSubject(transaction, "math"));

    expect((await database.readTables()).scheduleItems).toMatchObject([{ subjectId: "art" }]);
  });
});

test("loadSubjectUsage counts each student's schedule once", async () => {
  const database = await createTestDatabase(
    createSeed({
      students: [buildStudent(), buildStudent({ name: "Ben" })],
      scheduleItems: ["ada", "ada", "ben"].map((studentId) => buildScheduleItem({ studentId })),
      activityLogs: [buildLog()],
    }),
  );

  const usage = await database.read((reader) => loadSubjectUsage(reader, "math"));

  expect(usage).toEqual({ logCount: 1, scheduleCount: 2 });
});

test.each<[string, Seed]>([
  ["createSubject", (transaction) => createSubject(transaction, ELECTIVE_MATH)],
  ["updateSubject", (transaction) => updateSubject(transaction, "math", ELECTIVE_MATH)],
  ["setSubjectArchived", (transaction) => setSubjectArchived(transaction, "math", true)],
  ["deleteSubject", (transaction) => deleteSubject(transaction, "math")],
])("%s is atomic", async (_, operation) => {
  await expectAtomicWrite(createSeed({ scheduleItems: [buildScheduleItem()] }), operation);
});
