import type { Transaction } from "@/database/database";
import type { Dataset } from "@/database/tables";

import {
  buildSchoolYear,
  buildStudent,
  buildSubject,
  insertRecords,
} from "../../dev/scenarios/records";
import { seedScenario } from "../../dev/scenarios/scenarios";

export * from "../../dev/scenarios/records";

export type Seed = (transaction: Transaction) => Promise<unknown>;

export const seedSingleStudent: Seed = (transaction) => seedScenario(transaction, "singleStudent");
export const seedSampleFamily: Seed = (transaction) => seedScenario(transaction, "sampleFamily");

/**
 * Seeds Ada, Math and an active year; each table in records replaces that default. Build the rows
 * inside the test, where the clock is fixed.
 */
export function createSeed(records: Partial<Dataset>): Seed {
  return (transaction) =>
    insertRecords(transaction, {
      students: [buildStudent()],
      subjects: [buildSubject()],
      schoolYears: [buildSchoolYear()],
      ...records,
    });
}
