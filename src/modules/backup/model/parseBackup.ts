import { z } from "zod";

import { ValidationError } from "@/lib/errors";
import { BACKUP_FORMAT_NAME, detectFileKind } from "@/lib/fileKind";
import { preferencesSchema } from "@/modules/preferences/model/preferences";

import { assertDomainRules } from "./assertDomainRules";
import { assertTableKeys } from "./assertTableKeys";
import { assertTableShapes } from "./assertTableShapes";
import { type Backup, BACKUP_FORMAT_VERSION, createCorruptBackupError } from "./backup";

const FOREIGN_FILE_MESSAGE =
  "This isn't a Hoursprout backup. Look for a file whose name starts with hoursprout-backup.";
const TRUNCATED_FILE_MESSAGE =
  "This backup is cut short or damaged. It may not have finished copying, so try downloading it again.";
const NEWER_VERSION_MESSAGE =
  "This backup was made with a newer version of Hoursprout. Update the app, then try again.";

const envelopeSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME) }).passthrough();

/** Validates the whole file. Throws a ValidationError whose userMessage names the first problem. */
export function parseBackup(text: string): Backup {
  const envelope = parseEnvelope(text);

  function parseProperty<T>(name: string, schema: z.ZodType<T>, userReason: string): T {
    const result = schema.safeParse(envelope[name]);
    if (result.success) return result.data;
    throw createCorruptBackupError(`Invalid ${name}: ${result.error.message}`, userReason);
  }

  const formatVersion = parseProperty(
    "formatVersion",
    z.number().int().positive(),
    "its version can't be read",
  );
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new ValidationError(
      `Unsupported backup formatVersion ${formatVersion}; maximum is ${BACKUP_FORMAT_VERSION}`,
      { userMessage: NEWER_VERSION_MESSAGE },
    );
  }

  const createdAt = parseProperty("createdAt", z.string().datetime(), "its date can't be read");
  const preferences = parseProperty("preferences", preferencesSchema, "its settings can't be read");
  const tables = parseProperty("tables", z.record(z.unknown()), "its records are missing");
  assertTableShapes(tables);
  assertTableKeys(tables);
  assertDomainRules(tables);
  return { createdAt, preferences, tables };
}

function parseEnvelope(text: string): Record<string, unknown> {
  const envelope = detectFileKind(text) === "backup" ? parseJson(text) : null;
  const result = envelopeSchema.safeParse(envelope);
  if (result.success) return result.data;
  throw new ValidationError(`text is not a JSON object with format "${BACKUP_FORMAT_NAME}"`, {
    userMessage: FOREIGN_FILE_MESSAGE,
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ValidationError(`text is not valid JSON: ${String(error)}`, {
      userMessage: TRUNCATED_FILE_MESSAGE,
    });
  }
}
