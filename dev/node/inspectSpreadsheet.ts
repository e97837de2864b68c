import type { Reader } from "@/database/database";
import { getToday, type LocalDate } from "@/lib/localDate";
import { nameSchema } from "@/lib/names";
import { loadImportPlan } from "@/modules/import/data/importPlanRepository";
import { UNNAMED } from "@/modules/import/model/entries/entry";
import type { Answers, Question } from "@/modules/import/model/entries/question";
import {
  mergeByRowNumber,
  type RowMessage,
  SKIP_REASONS,
} from "@/modules/import/model/entries/skippedRow";
import { DEFAULT_CHOICES, type ImportChoices } from "@/modules/import/model/importChoices";
import { findImportBlocker } from "@/modules/import/model/plan/findImportBlocker";
import { listWarnings } from "@/modules/import/model/plan/listWarnings";
import { FILE_ERRORS, readSpreadsheet } from "@/modules/import/model/readSpreadsheet";

/** student and subject apply to a file that has no column for them. */
export interface InspectionOptions {
  student?: string;
  subject?: string;
  answers?: Answers;
}

interface Inspection {
  logs: {
    date: LocalDate;
    student: string;
    subject: string;
    durationMinutes: number;
    note: string | null;
  }[];
  errors: RowMessage[];
  /** The preview's questions, each with the answer in use, and its warnings. */
  questions: string[];
}

/** Runs the app's reader. Throws the app's message for a file that cannot be imported. */
export async function inspectSpreadsheet(
  reader: Reader,
  bytes: Uint8Array,
  options: InspectionOptions,
): Promise<Inspection> {
  const result = readSpreadsheet(bytes);
  if ("errorCode" in result) {
    const { title, message } = FILE_ERRORS[result.errorCode];
    throw new Error(`${title}. ${message}`);
  }

  const { table } = result;
  const plan = await loadImportPlan(reader, {
    table,
    choices: buildChoices(options),
    today: getToday(),
  });
  const blocker = findImportBlocker(plan);
  if (blocker) {
    const hint =
      blocker.choiceName === "columns"
        ? `Headers: ${JSON.stringify(table.headers)}`
        : `Pass --${blocker.choiceName} NAME.`;
    throw new Error(`${blocker.message} ${hint}`);
  }

  return {
    logs: plan.logs.map(({ entry: { date, durationMinutes, note }, student, subject }) => ({
      date,
      student: student.name,
      subject: subject.name,
      durationMinutes,
      note,
    })),
    errors: mergeByRowNumber(
      plan.skippedRows.filter(({ reason }) => SKIP_REASONS[reason].isUnusable),
    ),
    questions: [...plan.file.questions.map(formatQuestion), ...listWarnings(table.headers, plan)],
  };
}

function buildChoices({ student, subject, answers = {} }: InspectionOptions): ImportChoices {
  return {
    ...DEFAULT_CHOICES,
    answers,
    students: student
      ? [{ key: UNNAMED, name: parseName(student, "student"), gradeLevel: "Other" }]
      : [],
    subjects: subject ? [{ key: UNNAMED, name: parseName(subject, "subject"), typeName: "" }] : [],
  };
}

function parseName(text: string, optionName: string): string {
  const result = nameSchema.safeParse(text);
  if (!result.success)
    throw new Error(`Invalid --${optionName} "${text}": ${result.error.issues[0]?.message}`);
  return result.data;
}

function formatQuestion({ prompt, options }: Question): string {
  return `${prompt} Using: ${options.find(({ isSelected }) => isSelected)?.label}`;
}
