import type { ReactElement } from "react";

import { SummaryCard } from "@/components/content/SummaryCard";
import { Notice } from "@/components/feedback/Notice";
import { formatCount } from "@/lib/numberFormat";

import type { ImportChoices } from "../model/importChoices";
import type { ImportPreview } from "../model/importPreview";
import { formatTotals } from "../model/summaryText";
import type { ChoiceTarget } from "./ChoiceSheet";
import { QuestionCard } from "./QuestionCard";
import { SchoolYearOffer } from "./SchoolYearOffer";
import { SkippedGroupList } from "./SkippedGroupList";
import { StudentList } from "./StudentList";
import { SubjectList } from "./SubjectList";

interface PreviewSectionsProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
  onEdit: (target: ChoiceTarget) => void;
}

/** What needs attention comes first. A section with nothing to say is left out. */
export function PreviewSections({
  preview,
  choices,
  onChange,
  onEdit,
}: PreviewSectionsProps): ReactElement {
  const { logCount, questions, warnings, suggestedYears } = preview;

  return (
    <>
      <SummaryCard
        icon="document-text"
        headline={logCount > 0 ? formatCount(logCount, "log") : "Nothing to import"}
        description={formatTotals(preview)}
      />
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {questions.length > 0 && (
        <QuestionCard
          questions={questions}
          onAnswer={(answer) => onChange({ answers: { ...choices.answers, ...answer } })}
        />
      )}
      <SkippedGroupList label="Won't be imported" groups={preview.skippedGroups} />
      <StudentList
        students={preview.students}
        choices={choices.students}
        onEdit={(key) => onEdit({ choiceName: "student", key })}
      />
      {suggestedYears.length > 0 && (
        <SchoolYearOffer
          years={suggestedYears}
          logCount={preview.uncoveredLogCount}
          isAccepted={choices.isSchoolYearAdded}
          onChange={(isSchoolYearAdded) => onChange({ isSchoolYearAdded })}
        />
      )}
      <SubjectList
        subjects={preview.subjects}
        choices={choices.subjects}
        onEdit={(key) => onEdit({ choiceName: "subject", key })}
      />
    </>
  );
}
