import { memoize } from "@/lib/memoize";
import { findByName, getNameKey } from "@/lib/names";
import { omitArchived } from "@/lib/omitArchived";
import type { Student } from "@/modules/students/model/student";

import { createNameReader } from "./createNameReader";
import type { Questionnaire } from "./question";
import { isRowError, quoteCell, type RowError } from "./skippedRow";

const SEPARATOR_PATTERN = /[,;&+/\n]|\sand\s/i;
const GROUP_PATTERN = /^(all|both|every(one|body))( (kids|children|students))?$/i;

/** Returns a function that reads the names in a student cell: "Ada", "Ada & Ben" or "Everyone". */
export function createStudentReader(
  cellTexts: readonly string[],
  students: readonly Student[],
  isAppExport: boolean,
  { askQuestion }: Questionnaire,
): (text: string) => (string | RowError)[] {
  const readName = createNameReader("student", students, isAppExport);

  function isLiteral(text: string): boolean {
    return isAppExport || findByName(students, text) !== undefined;
  }

  function splitNames(text: string): (string | RowError)[] {
    const parts = text.split(SEPARATOR_PATTERN).flatMap((part) => part.trim() || []);
    return isLiteral(text) || parts.length < 2
      ? [readName(text)]
      : [...new Set(parts.map(readName))];
  }

  // "Everyone" is the students that the file names, or else the family's.
  const namesInFile = new Set(
    cellTexts
      .filter((text) => !GROUP_PATTERN.test(text))
      .flatMap(splitNames)
      .filter((name) => !isRowError(name)),
  );
  const groupNames =
    namesInFile.size >= 2 ? [...namesInFile] : omitArchived(students).map(({ name }) => name);

  const readNameList = memoize((text: string): (string | RowError)[] => {
    if (isLiteral(text) || !GROUP_PATTERN.test(text)) return splitNames(text);
    const isResolved = /^both/i.test(text) ? groupNames.length === 2 : groupNames.length >= 2;
    return isResolved
      ? groupNames
      : [{ reason: "student", message: `${quoteCell(text)} doesn't say which students.` }];
  });

  const listTexts = cellTexts.filter((text) => readNameList(text).length > 1);
  const [example] = listTexts;
  if (example === undefined) return readNameList;

  const singleNameKeys = new Set(
    [...cellTexts, ...students.map(({ name }) => name)].map(getNameKey),
  );
  const isNameListSplit = askQuestion("isNameListSplit", {
    prompt: `Who is ${quoteCell(example)}?`,
    values: [true, false],
    defaultValue: !listTexts.every((text) => isSurnameFirst(text, singleNameKeys)),
    getLabel: (isSplit) => (isSplit ? `${readNameList(example).length} students` : "One student"),
  });
  return isNameListSplit ? readNameList : memoize((text: string) => [readName(text)]);
}

/** "Smith, Ada": two parts around a comma, of which the first is no student's name. */
function isSurnameFirst(text: string, singleNameKeys: ReadonlySet<string>): boolean {
  const [firstPart = "", ...otherParts] = text.split(",");
  return (
    otherParts.length === 1 &&
    text.split(SEPARATOR_PATTERN).length === 2 &&
    !singleNameKeys.has(getNameKey(firstPart))
  );
}
