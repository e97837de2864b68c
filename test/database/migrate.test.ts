import { applyMigrations } from "@/database/migrate";

import { openSqlJsConnection } from "../../dev/node/sqlJsConnection";
import { createTestDatabase } from "../support/testDatabase";

const CREATE_TABLE =
  "CREATE TABLE items (id integer PRIMARY KEY, parent_id integer REFERENCES items)";
const INSERT_ROW = "INSERT INTO items VALUES (1, NULL)";

test("the first migration inserts Core and Elective and no subjects", async () => {
  const database = await createTestDatabase();

  expect(await database.readTables()).toMatchObject({
    subjectTypes: [{ name: "Core" }, { name: "Elective" }],
    subjects: [],
  });
});

test("applies only the migrations after user_version", async () => {
  const connection = await openSqlJsConnection();
  await applyMigrations(connection, [CREATE_TABLE]);

  await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);

  expect(await connection.executeStatement("PRAGMA user_version")).toEqual([[2]]);
});

test("rolls back a failed migration together with its user_version", async () => {
  const connection = await openSqlJsConnection();

  await expect(
    applyMigrations(connection, [CREATE_TABLE, `${INSERT_ROW};--> statement-breakpoint\nINVALID`]),
  ).rejects.toThrow("syntax error");

  expect(await connection.executeStatement("SELECT * FROM items")).toEqual([]);
  expect(await connection.executeStatement("PRAGMA user_version")).toEqual([[1]]);
});

test("rejects a migration that leaves a foreign key violation", async () => {
  const connection = await openSqlJsConnection();

  await expect(
    applyMigrations(connection, [CREATE_TABLE, "INSERT INTO items VALUES (1, 99)"]),
  ).rejects.toThrow("left 1 foreign key violations");
});
