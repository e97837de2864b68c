import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { Card } from "@/components/content/Card";
import { SwitchField } from "@/components/forms/SwitchField";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { useToday } from "@/hooks/TodayProvider";
import { SchoolYearForm } from "@/modules/schoolYears/components/SchoolYearForm";
import { findPreviousYear } from "@/modules/schoolYears/model/adjacentYears";

import { createSchoolYearWithGoals } from "../data/newSchoolYearRepository";
import { useExistingYears } from "../hooks/useExistingYears";
import { getNewYearDefaults } from "../model/newYearDefaults";

const TITLE = "Add School Year";

export function AddSchoolYearScreen(): ReactElement {
  const routeParams = useLocalSearchParams();
  const today = useToday();
  const yearsQuery = useExistingYears();
  const [isCopyEnabled, setIsCopyEnabled] = useState(true);

  return (
    <QueryScreen title={TITLE} query={yearsQuery} isForm>
      {({ schoolYears, yearsWithGoals }) => (
        <SchoolYearForm
          title={TITLE}
          defaultValues={getNewYearDefaults(routeParams, schoolYears, today)}
          save={(transaction, input) => {
            const sourceYear = findPreviousYear(yearsWithGoals, input.startDate);
            return createSchoolYearWithGoals(transaction, input, isCopyEnabled ? sourceYear : null);
          }}
        >
          {({ startDate }) => {
            const sourceYear = findPreviousYear(yearsWithGoals, startDate);
            if (!sourceYear) return null;
            return (
              <Card>
                <SwitchField
                  label={`Copy goals from ${sourceYear.name}`}
                  hint="Nothing else changes until you make the new year active."
                  value={isCopyEnabled}
                  onChange={setIsCopyEnabled}
                />
              </Card>
            );
          }}
        </SchoolYearForm>
      )}
    </QueryScreen>
  );
}
