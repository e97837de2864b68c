import type { Transaction } from "@/database/database";
import type { Dataset } from "@/database/tables";
import { addDays, getToday, isInRange } from "@/lib/localDate";

import {
  buildFamily,
  buildFullYears,
  buildScheduledLogs,
  buildYearStarting,
  getElapsedRange,
} from "./family";
import { createRandom, type Random } from "./random";
import { buildDayOff, buildSchoolYear, buildStudent, buildSubject, insertRecords } from "./records";
import { buildStressTest } from "./stressTest";

const DEFAULT_RANDOM_SEED = 2026;

const SCENARIO_BUILDERS = {
  singleStudent: () => ({
    students: [buildStudent()],
    subjects: [buildSubject()],
    schoolYears: [buildSchoolYear()],
  }),
  sampleFamily: (random) => buildHalfYear(0, random),
  unloggedDays: (random) => buildHalfYear(14, random),
  oneYearLogs: (random) => buildLoggedYears(1, random),
  tenYearLogs: (random) => buildLoggedYears(10, random),
  stressTest: buildStressTest,
} satisfies Record<string, (random: Random) => Partial<Dataset>>;

export type ScenarioName = keyof typeof SCENARIO_BUILDERS;

export function parseScenarioName(text: string): ScenarioName {
  if (Object.hasOwn(SCENARIO_BUILDERS, text)) return text as ScenarioName;
  throw new Error(
    `Unknown scenario "${text}"; expected one of ${Object.keys(SCENARIO_BUILDERS).join(", ")}`,
  );
}

/** Fills a freshly migrated database. Dates are relative to today. */
export function seedScenario(
  transaction: Transaction,
  scenarioName: ScenarioName,
  randomSeed = DEFAULT_RANDOM_SEED,
): Promise<void> {
  return insertRecords(transaction, SCENARIO_BUILDERS[scenarioName](createRandom(randomSeed)));
}

function buildHalfYear(unloggedDayCount: number, random: Random): Partial<Dataset> {
  const today = getToday();
  const family = buildFamily();
  const schoolYear = buildYearStarting(addDays(today, -150), 0);
  const familyTrip = buildDayOff({
    name: "Family trip",
    startDate: addDays(today, -45),
    endDate: addDays(today, -41),
  });
  const loggedRange = {
    startDate: schoolYear.startDate,
    endDate: addDays(today, -1 - unloggedDayCount),
  };

  return {
    ...family,
    schoolYears: [schoolYear],
    daysOff: [familyTrip],
    activityLogs: buildScheduledLogs(family.scheduleItems, loggedRange, random).filter(
      ({ date }) => !isInRange(date, familyTrip),
    ),
  };
}

function buildLoggedYears(yearCount: number, random: Random): Partial<Dataset> {
  const family = buildFamily();
  const schoolYears = buildFullYears(yearCount).reverse();
  const activityLogs = schoolYears.flatMap((schoolYear) =>
    buildScheduledLogs(family.scheduleItems, getElapsedRange(schoolYear), random),
  );
  return { ...family, schoolYears, activityLogs };
}
