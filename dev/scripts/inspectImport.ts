import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { openDatabase } from "@/database/openDatabase";

import { inspectSpreadsheet } from "../node/inspectSpreadsheet";
import { openSqlJsConnection } from "../node/sqlJsConnection";

const USAGE = "Usage: npm run -s import:inspect -- FILE [--student NAME] [--subject NAME]";

async function inspectImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { student: { type: "string" }, subject: { type: "string" } },
    allowPositionals: true,
  });
  const [fileName, ...otherArguments] = positionals;
  if (fileName === undefined || otherArguments.length > 0) throw new Error(USAGE);

  // npm runs scripts in the project root, and sets INIT_CWD to the caller's directory.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? "", fileName));
  const database = await openDatabase(await openSqlJsConnection(), randomUUID);
  const { logs, errors, questions } = await database.read((reader) =>
    inspectSpreadsheet(reader, bytes, values),
  );

  for (const question of questions) console.error(question);
  console.log(JSON.stringify({ logs, errors }, null, 2));
}

inspectImport().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
