import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Reader } from "@/database/database";
import { TABLE_NAMES, TABLES } from "@/database/tables";
import { BACKUP_FORMAT_NAME } from "@/lib/fileKind";

import { BACKUP_FORMAT_VERSION, type BackupHeader } from "../model/backup";

const PAGE_ROW_COUNT = 2000;
const ROW_SEPARATOR = ",\n";

/**
 * Returns the JSON of a backup file, one row a line. SQLite encodes the rows, so no JavaScript
 * object is created for them. The result is ASCII, so its length is its size in bytes.
 */
export async function serializeBackup(reader: Reader, header: BackupHeader): Promise<string> {
  const chunks = [
    `{"format":"${BACKUP_FORMAT_NAME}","formatVersion":${BACKUP_FORMAT_VERSION},\n`,
    `"createdAt":${JSON.stringify(header.createdAt)},\n`,
    `"preferences":${escapeNonAscii(JSON.stringify(header.preferences))},\n`,
    `"tables":{`,
  ];
  for (const [index, tableName] of TABLE_NAMES.entries()) {
    const pages = await serializeRows(reader, TABLES[tableName]);
    chunks.push(index === 0 ? "\n" : ",\n", `"${tableName}":[\n`, ...pages, "\n]");
  }
  chunks.push("}}");
  return chunks.join("");
}

/** The concatenation of the returned pages is every row of table, in insertion order. */
async function serializeRows(reader: Reader, table: SQLiteTable): Promise<string[]> {
  const rowJson = buildRowJson(table);
  const pages: string[] = [];
  let lastRowId = 0;

  while (true) {
    const [page] = await reader.values<[json: string | null, lastRowId: number]>(sql`
      select group_concat(row_json, ${ROW_SEPARATOR}), max(row_id) from (
        select ${rowJson} as row_json, rowid as row_id from ${table}
        where rowid > ${lastRowId} order by rowid limit ${PAGE_ROW_COUNT}
      )`);
    if (!page?.[0]) return pages;
    if (pages.length > 0) pages.push(ROW_SEPARATOR);
    pages.push(escapeNonAscii(page[0]));
    lastRowId = page[1];
  }
}

function buildRowJson(table: SQLiteTable): SQL {
  const properties = Object.entries(getTableColumns(table)).map(([propertyName, column]) =>
    column.dataType === "boolean"
      ? sql`${propertyName}, json(iif(${column}, 'true', 'false'))`
      : sql`${propertyName}, ${column}`,
  );
  return sql`json_object(${sql.join(properties, sql`, `)})`;
}

/**
 * Hermes stores an ASCII string in half the memory, and an ASCII file is still valid UTF-8 when it
 * is truncated, so the user is told that it is incomplete rather than that it is not a backup.
 */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}
