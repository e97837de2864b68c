import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Button, type ButtonProps } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";

import { DayOffList } from "../components/DayOffList";
import { useDeleteDayOff } from "../hooks/useDeleteDayOff";
import { useSchoolYearDetail } from "../hooks/useSchoolYearDetail";

const TITLE = "Days Off";

export function DaysOffScreen(): ReactElement {
  const { schoolYearId } = useLocalSearchParams<{ schoolYearId: string }>();
  const detailQuery = useSchoolYearDetail(schoolYearId);
  const deletion = useDeleteDayOff();

  function openForm(dayOffId?: string): void {
    const params = { schoolYearId, dayOffId };
    router.navigate({ pathname: "/school-years/[schoolYearId]/day-off", params });
  }

  const addButtonProps: ButtonProps = { label: "Add days off", icon: "add", onPress: openForm };

  return (
    <QueryScreen title={TITLE} recordName="school year" query={detailQuery}>
      {(detail) =>
        detail.daysOff.length === 0 ? (
          <StackScreen title={TITLE} subtitle={detail.schoolYear.name}>
            <EmptyState
              icon="sunny"
              title="No days off yet"
              message="Add holidays and breaks, and they won't show up as days to catch up on."
              action={addButtonProps}
            />
          </StackScreen>
        ) : (
          <StackScreen
            title={TITLE}
            subtitle={detail.schoolYear.name}
            isScrollable={false}
            footer={<Button {...addButtonProps} />}
          >
            <DayOffList detail={detail} onEdit={openForm} onDelete={deletion.run} />
          </StackScreen>
        )
      }
    </QueryScreen>
  );
}
