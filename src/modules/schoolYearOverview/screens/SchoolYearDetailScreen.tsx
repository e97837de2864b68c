import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";

import { DeleteSchoolYearRow } from "../components/DeleteSchoolYearRow";
import { MinimumDayRow } from "../components/MinimumDayRow";
import { SchoolYearCard } from "../components/SchoolYearCard";
import { useSchoolYearDetail } from "../hooks/useSchoolYearDetail";
import { summarizeDaysOff, summarizeGoals } from "../model/summaries";

const TITLE = "School Year";

export function SchoolYearDetailScreen(): ReactElement {
  const { schoolYearId } = useLocalSearchParams<{ schoolYearId: string }>();
  const detailQuery = useSchoolYearDetail(schoolYearId);

  function openRoute(segment: "edit" | "goals" | "days-off"): void {
    router.navigate({
      pathname: `/school-years/[schoolYearId]/${segment}`,
      params: { schoolYearId },
    });
  }

  return (
    <QueryScreen title={TITLE} recordName="school year" query={detailQuery}>
      {({ schoolYear, goals, daysOff }) => (
        <StackScreen
          title={TITLE}
          headerAction={
            <IconButton icon="pencil" label="Edit school year" onPress={() => openRoute("edit")} />
          }
        >
          <SchoolYearCard schoolYear={schoolYear} />
          <RowGroup>
            <Row
              icon="flag"
              title="Goals"
              subtitle={summarizeGoals(goals)}
              onPress={() => openRoute("goals")}
            />
            <Row
              icon="sunny"
              title="Days off"
              subtitle={summarizeDaysOff(daysOff, schoolYear)}
              onPress={() => openRoute("days-off")}
            />
            <MinimumDayRow schoolYear={schoolYear} />
          </RowGroup>
          <RowGroup>
            <DeleteSchoolYearRow schoolYear={schoolYear} />
          </RowGroup>
        </StackScreen>
      )}
    </QueryScreen>
  );
}
