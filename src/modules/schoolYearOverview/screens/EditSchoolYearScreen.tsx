import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Notice } from "@/components/feedback/Notice";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { SchoolYearForm } from "@/modules/schoolYears/components/SchoolYearForm";
import { updateSchoolYear } from "@/modules/schoolYears/data/schoolYearRepository";

import { useSchoolYearDetail } from "../hooks/useSchoolYearDetail";

const TITLE = "Edit School Year";

export function EditSchoolYearScreen(): ReactElement {
  const { schoolYearId } = useLocalSearchParams<{ schoolYearId: string }>();
  const detailQuery = useSchoolYearDetail(schoolYearId);

  return (
    <QueryScreen title={TITLE} recordName="school year" query={detailQuery} isForm>
      {({ schoolYear: { id, name, startDate, endDate }, hasEditedQuarters }) => (
        <SchoolYearForm
          title={TITLE}
          defaultValues={{ name, startDate, endDate }}
          save={(transaction, input) => updateSchoolYear(transaction, id, input)}
        >
          {(range) =>
            hasEditedQuarters &&
            (range.startDate !== startDate || range.endDate !== endDate) && (
              <Notice
                tone="warning"
                message="New dates reset your report quarters to four equal parts."
              />
            )
          }
        </SchoolYearForm>
      )}
    </QueryScreen>
  );
}
