import {
  createSubjectType,
  deleteSubjectType,
  listSubjectTypes,
  updateSubjectType,
} from "@/modules/subjects/data/subjectTypeRepository";

import {
  buildGoal,
  buildSubject,
  CORE_TYPE_ID,
  createSeed,
  ELECTIVE_TYPE_ID,
  type Seed,
} from "../../support/seeds";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";

test("createSubjectType sorts the new type last", async () => {
  const database = await createTestDatabase();

  await database.write((transaction) => createSubjectType(transaction, { name: " Arts " }));

  const subjectTypes = await database.read(listSubjectTypes);
  expect(subjectTypes.map(({ name }) => name)).toEqual(["Core", "Elective", "Arts"]);
});

test.each<[string, Seed]>([
  ["createSubjectType", (transaction) => createSubjectType(transaction, { name: "core" })],
  [
    "updateSubjectType",
    (transaction) => updateSubjectType(transaction, ELECTIVE_TYPE_ID, { name: "core" }),
  ],
])("%s rejects the name of another type", async (_, operation) => {
  const database = await createTestDatabase();

  await expect(database.write(operation)).rejects.toMatchObject({
    fieldName: "name",
    userMessage: "You already have a type with this name.",
  });
});

test("updateSubjectType accepts a change of letter case in the type's own name", async () => {
  const database = await createTestDatabase();

  const subjectType = await database.write((transaction) =>
    updateSubjectType(transaction, CORE_TYPE_ID, { name: "CORE" }),
  );

  expect(subjectType).toEqual({ id: CORE_TYPE_ID, name: "CORE", sortOrder: 0 });
});

describe("deleteSubjectType", () => {
  test.each([false, true])(
    "rejects a type whose subject has isArchived = %s",
    async (isArchived) => {
      const database = await createTestDatabase(
        createSeed({ subjects: [buildSubject({ isArchived })] }),
      );

      const result = database.write((transaction) => deleteSubjectType(transaction, CORE_TYPE_ID));

      await expect(result).rejects.toMatchObject({
        userMessage: expect.stringContaining("Move that subject to another type first."),
      });
    },
  );

  test("deletes the type's goals instead of making them overall goals", async () => {
    const goals = [
      buildGoal({ targetMinutes: 60_000 }),
      buildGoal({ typeId: ELECTIVE_TYPE_ID }),
      buildGoal({ typeId: ELECTIVE_TYPE_ID, studentId: "ada" }),
      buildGoal({ typeId: ELECTIVE_TYPE_ID, isHomeOnly: true }),
    ];
    const database = await createTestDatabase(createSeed({ goals }));

    await database.write((transaction) => deleteSubjectType(transaction, ELECTIVE_TYPE_ID));

    expect((await database.readTables()).goals).toMatchObject([
      { typeId: null, targetMinutes: 60_000 },
    ]);
  });
});

test.each<[string, Seed]>([
  ["createSubjectType", (transaction) => createSubjectType(transaction, { name: "Arts" })],
  [
    "updateSubjectType",
    (transaction) => updateSubjectType(transaction, ELECTIVE_TYPE_ID, { name: "Arts" }),
  ],
  ["deleteSubjectType", (transaction) => deleteSubjectType(transaction, ELECTIVE_TYPE_ID)],
])("%s is atomic", async (_, operation) => {
  const goals = [buildGoal({ typeId: ELECTIVE_TYPE_ID })];

  await expectAtomicWrite(createSeed({ goals }), operation);
});
