import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QueryScreen } from "@/components/screens/QueryScreen";

import { DayOffForm } from "../components/DayOffForm";
import { useDayOffFormData } from "../hooks/useDayOffFormData";

/** Edits the day off named by the dayOffId parameter, or adds one when that is absent. */
export function DayOffScreen(): ReactElement {
  const { schoolYearId, dayOffId = null } = useLocalSearchParams<{
    schoolYearId: string;
    dayOffId?: string;
  }>();
  const formQuery = useDayOffFormData(schoolYearId, dayOffId);
  const title = dayOffId === null ? "Add Days Off" : "Edit Days Off";
  const recordName = dayOffId === null ? "school year" : "day off";

  return (
    <QueryScreen title={title} recordName={recordName} query={formQuery} isForm>
      {(formData) => <DayOffForm title={title} {...formData} />}
    </QueryScreen>
  );
}
