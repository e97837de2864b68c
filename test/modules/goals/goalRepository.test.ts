import { listGoals, replaceGoals } from "@/modules/goals/data/goalRepository";
import type { Goal } from "@/modules/goals/model/goal";

import { CURRENT_YEAR, NEXT_YEAR } from "../../support/schoolYearRecords";
import {
  buildGoal,
  buildSchoolDayGoal,
  CORE_TYPE_ID,
  createSeed,
  type Seed,
} from "../../support/seeds";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";

const NEW_GOALS: Goal[] = [
  { metric: "minutes", typeId: CORE_TYPE_ID, studentId: null, targetValue: 36_000 },
  { metric: "homeMinutes", typeId: CORE_TYPE_ID, studentId: "ada", targetValue: 0 },
  { metric: "schoolDays", typeId: null, studentId: "ada", targetValue: 160 },
];

const seed = createSeed({
  schoolYears: [CURRENT_YEAR, NEXT_YEAR],
  goals: [buildGoal(), buildGoal({ schoolYearId: "next", targetMinutes: 600 })],
  schoolDayGoals: [
    buildSchoolDayGoal(),
    buildSchoolDayGoal({ schoolYearId: "next", targetDays: 170 }),
  ],
});

const replaceCurrentGoals: Seed = (transaction) =>
  replaceGoals(transaction, "current", { goals: NEW_GOALS, minimumDayMinutes: 240 });

async function listGoalsAfterReplace(schoolYearId: string) {
  const database = await createTestDatabase(seed);
  await database.write(replaceCurrentGoals);
  return database.read((reader) => listGoals(reader, schoolYearId));
}

test("replaceGoals replaces the goals of every metric", async () => {
  expect(await listGoalsAfterReplace("current")).toEqual(NEW_GOALS);
});

test("replaceGoals keeps the goals of other years", async () => {
  expect(await listGoalsAfterReplace("next")).toMatchObject([
    { targetValue: 600 },
    { targetValue: 170 },
  ]);
});

test("replaceGoals is atomic", () => expectAtomicWrite(seed, replaceCurrentGoals));
