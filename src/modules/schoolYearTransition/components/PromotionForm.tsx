import { type ReactElement, useState } from "react";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { showToast } from "@/components/feedback/toast";
import { ChoiceRow } from "@/components/rows/ChoiceRow";
import { RowGroup } from "@/components/rows/RowGroup";
import { FormScreen } from "@/components/screens/FormScreen";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { toggleItem } from "@/lib/collections";
import { getSaveErrorMessage } from "@/lib/errors";
import { formatGradeLevel } from "@/lib/gradeLevel";
import { formatCount } from "@/lib/numberFormat";
import { StudentAvatar } from "@/modules/students/components/StudentAvatar";

import { applyPromotion } from "../data/promotionRepository";
import type { Promotion, PromotionCandidate } from "../model/promotion";

export function PromotionForm({
  title,
  schoolYear,
  candidates,
}: Promotion & { title: string }): ReactElement {
  const [checkedIds, setCheckedIds] = useState(() =>
    candidates.filter(({ isGradeCurrent }) => !isGradeCurrent).map(({ student }) => student.id),
  );
  const write = useDatabaseWrite(applyPromotion, {
    onSuccess(_, studentIds) {
      if (studentIds.length > 0) showToast(`Updated ${formatCount(studentIds.length, "student")}`);
    },
  });
  const hasCandidates = candidates.length > 0;
  const hasSelection = checkedIds.length > 0;

  return (
    <FormScreen
      title={title}
      subtitle={schoolYear.name}
      hasUnsavedChanges={false}
      isSaving={write.status === "pending"}
      isFinished={write.status === "success"}
      errorMessage={write.status === "error" ? getSaveErrorMessage(write.error) : undefined}
      submitLabel={hasSelection ? `Update ${formatCount(checkedIds.length, "student")}` : "Done"}
      onSubmit={() => write.run(checkedIds)}
      secondaryAction={
        hasSelection && (
          <Button label="Keep current grades" variant="text" onPress={() => write.run([])} />
        )
      }
    >
      <Notice
        icon="school"
        message={
          hasCandidates
            ? "Choose who moves up for the new year. Earlier years keep the grades they had."
            : "There is no one to move up this year."
        }
      />
      {hasCandidates && (
        <RowGroup>
          {candidates.map((candidate) => {
            const { student } = candidate;
            const isChecked = checkedIds.includes(student.id);
            return (
              <ChoiceRow
                key={student.id}
                role="checkbox"
                leading={<StudentAvatar student={student} />}
                title={student.name}
                subtitle={describeChange(candidate, isChecked)}
                isChecked={isChecked}
                onPress={() => setCheckedIds(toggleItem(checkedIds, student.id))}
              />
            );
          })}
        </RowGroup>
      )}
    </FormScreen>
  );
}

function describeChange(
  { student, outcome, isGradeCurrent }: PromotionCandidate,
  isChecked: boolean,
): string {
  const currentGrade = formatGradeLevel(student.gradeLevel);
  if (!isChecked) return `${isGradeCurrent ? "Already in" : "Stays in"} ${currentGrade}`;
  if (outcome === "archive")
    return `Finished ${currentGrade}. Will be archived, with all records kept.`;
  return `${currentGrade} to ${formatGradeLevel(outcome)}`;
}
