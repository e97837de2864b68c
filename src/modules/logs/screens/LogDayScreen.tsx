import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";
import { useToday } from "@/hooks/TodayProvider";

import { LogDayForm } from "../components/LogDayForm";
import { NoStudentsState } from "../components/NoStudentsState";
import { useLogDay } from "../hooks/useLogDay";
import { parseLogDayParams } from "../model/logDayParams";

const TITLE = "Log Day";

export function LogDayScreen(): ReactElement {
  const params = parseLogDayParams(useLocalSearchParams(), useToday());
  const [date, setDate] = useState(params.date);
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
