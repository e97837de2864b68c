import fc from "fast-check";

import type { Reader } from "@/database/database";
import { loadDashboard } from "@/modules/dashboard/data/dashboardRepository";

import { createTestDatabase } from "../support/testDatabase";
import {
  createModel,
  createModelSeed,
  operationArbitrary,
  writeOperation,
} from "./recordOperations";

function loadCurrentDashboard(reader: Reader) {
  return loadDashboard(reader, { today: "2027-01-02", weekStart: 1 });
}

test("the cached dashboard equals the uncached one after each random operation", async () => {
  const operationLists = fc.array(operationArbitrary, { minLength: 20, maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(operationLists, async (operations) => {
      const database = await createTestDatabase(createModelSeed());
      const model = createModel();
      for (const operation of operations) {
        await writeOperation(database, model, operation);

        expect(await database.readCached(loadCurrentDashboard)).toEqual(
          await database.read(loadCurrentDashboard),
        );
      }
    }),
    { numRuns: 5 },
  );
});
