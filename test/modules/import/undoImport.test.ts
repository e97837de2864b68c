import type { Dataset } from "@/database/tables";
import { importSpreadsheet } from "@/modules/import/data/importRepository";
import { undoImport } from "@/modules/import/data/undoImport";
import type { ImportChange } from "@/modules/import/model/importChange";

import {
  buildGoal,
  buildLog,
  buildScheduleItem,
  createSeed,
  insertRecords,
} from "../../support/seeds";
import { buildImportRequest, importCsv } from "../../support/spreadsheets";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";

/** Creates a student, a subject, a type, a year and a stored grade. Its last row is a duplicate. */
const CSV = [
  "Date,Student,Grade,Subject,Subject Type,Minutes",
  "2025-10-15,Ben,2,Soup kitchen,Service,45",
  "2026-10-14,Ada,3,Math,Core,30",
  "2025-10-14,Ada,3,Math,Core,45",
];

async function importAndUndo(buildLaterRecords: (change: ImportChange) => Partial<Dataset>) {
  const database = await createTestDatabase(
    createSeed({ activityLogs: [buildLog({ date: "2025-10-14" })] }),
  );
  const initialTables = await database.readTables();
  const change = await importCsv(database, CSV);
  await database.write((transaction) => insertRecords(transaction, buildLaterRecords(change)));
  await database.write((transaction) => undoImport(transaction, change));
  return { initialTables, tables: await database.readTables() };
}

test("restores every table", async () => {
  const { initialTables, tables } = await importAndUndo(() => ({}));

  expect(tables).toEqual(initialTables);
});

test("keeps a later log of an imported student and subject", async () => {
  const { tables } = await importAndUndo(({ studentIds, subjectIds }) => ({
    activityLogs: [buildLog({ id: "later", studentId: studentIds[0], subjectId: subjectIds[0] })],
  }));

  expect(tables.activityLogs).toMatchObject([{ date: "2025-10-14" }, { id: "later" }]);
});

test("keeps a later schedule item of an imported student and subject", async () => {
  const { tables } = await importAndUndo(({ studentIds, subjectIds }) => ({
    scheduleItems: [buildScheduleItem({ studentId: studentIds[0], subjectId: subjectIds[0] })],
  }));

  expect(tables.scheduleItems).toHaveLength(1);
});

test("keeps a later goal of an imported year and type", async () => {
  const { tables } = await importAndUndo(({ schoolYearIds, subjectTypeIds }) => ({
    goals: [buildGoal({ schoolYearId: schoolYearIds[0], typeId: subjectTypeIds[0] })],
  }));

  expect(tables.goals).toHaveLength(1);
});

test("keeps an imported year that contains a later log", async () => {
  const { tables } = await importAndUndo(() => ({
    activityLogs: [buildLog({ date: "2025-11-03", createdAt: "2027-01-09T12:00:00.000Z" })],
  }));

  expect(tables.schoolYears).toHaveLength(2);
});

test("a failure at any statement leaves the tables unchanged", async () => {
  let change: ImportChange;

  await expectAtomicWrite(
    async (transaction) => {
      change = await importSpreadsheet(transaction, buildImportRequest(CSV));
    },
    (transaction) => undoImport(transaction, change),
  );
});
