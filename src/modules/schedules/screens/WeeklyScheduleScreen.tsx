import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";
import { WEEKDAYS } from "@/lib/weekday";

import { ScheduleEditor } from "../components/ScheduleEditor";
import { useWeeklySchedule } from "../hooks/useWeeklySchedule";

const TITLE = "Weekly Schedule";

export function WeeklyScheduleScreen(): ReactElement {
  const params = useLocalSearchParams<{ studentId: string; weekday?: string }>();
  const scheduleQuery = useWeeklySchedule(params.studentId);
  const initialWeekday = WEEKDAYS.find((weekday) => String(weekday) === params.weekday);

  return (
    <QueryScreen title={TITLE} recordName="student" query={scheduleQuery}>
      {(schedule) => (
        <StackScreen title={TITLE} subtitle={schedule.student.name} isScrollable={false}>
          <ScheduleEditor schedule={schedule} initialWeekday={initialWeekday} />
        </StackScreen>
      )}
    </QueryScreen>
  );
}
