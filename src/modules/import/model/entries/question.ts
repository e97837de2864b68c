import type { DateOrder } from "../cells/dateCell";
import type { DurationFormat } from "../cells/durationCell";

/** What the reader decides once per file. */
interface FileFormat extends DurationFormat {
  dateOrder: DateOrder;
  /** The year of the earliest date that is written without one. */
  firstYear: number;
  isDateFilledDown: boolean;
  isNameListSplit: boolean;
  isHoursColumnAdded: boolean;
  /** True reads "1.30" hours as 1 hour 30 minutes. */
  isFractionMinutes: boolean;
  /** 0 makes a check mark unusable. */
  checkMarkMinutes: number;
}

/** The parent's choices, each of which replaces the reader's default. */
export type Answers = Partial<FileFormat>;

/** A decision that the file's values leave open. */
export interface Question {
  key: keyof FileFormat;
  prompt: string;
  options: { label: string; answer: Answers; isSelected: boolean }[];
}

interface QuestionDefinition<Value> {
  prompt: string;
  values: readonly Value[];
  defaultValue: Value;
  getLabel: (value: Value) => string;
}

export interface Questionnaire {
  questions: Question[];
  /** Records the question, and returns its answer or else defaultValue. */
  askQuestion: <Key extends keyof FileFormat>(
    key: Key,
    definition: QuestionDefinition<FileFormat[Key]>,
  ) => FileFormat[Key];
}

export function createQuestionnaire(answers: Answers): Questionnaire {
  const questions: Question[] = [];
  return {
    questions,
    askQuestion(key, { prompt, values, defaultValue, getLabel }) {
      const selectedValue = values.find((value) => value === answers[key]) ?? defaultValue;
      const options = values.map((value) => ({
        label: getLabel(value),
        answer: { [key]: value },
        isSelected: value === selectedValue,
      }));
      questions.push({ key, prompt, options });
      return selectedValue;
    },
  };
}
