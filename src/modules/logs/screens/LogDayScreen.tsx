import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";
import { useToday } from "@/hooks/TodayProvider";

import { LogDayForm } from "../components/LogDayForm";
import { NoStudentsState } from "../components/NoStudentsState";
import { useLogDay } from "../hooks/useLogDay";
import { parseLogDateParam } from "../model/logDate";

const TITLE = "Log Day";

export function LogDayScreen(): ReactElement {
  const params = useLocalSearchParams<{ studentId?: string; date?: string }>();
  const today = useToday();
  const [date, setDate] = useState(parseLogDateParam(params.date, today));
  const logDayQuery = useLogDay(params.studentId ?? null, date);

  return (
    <QueryScreen title={TITLE} recordName="student" query={logDayQuery} isForm>
      {(logDay) =>
        logDay.studentDays.length > 0 ? (
          <LogDayForm
            title={TITLE}
            logDay={logDay}
            studentId={params.studentId}
            onChangeDate={setDate}
          />
        ) : (
          <StackScreen title={TITLE} isModal>
            <NoStudentsState />
          </StackScreen>
        )
      }
    </QueryScreen>
  );
}
