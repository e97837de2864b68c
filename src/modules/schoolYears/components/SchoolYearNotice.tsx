import { router } from "expo-router";
import type { ReactElement } from "react";

import { Notice } from "@/components/feedback/Notice";
import { useToday } from "@/hooks/TodayProvider";
import { formatShortDate } from "@/lib/dateFormat";

import { useActivateSchoolYear } from "../hooks/useActivateSchoolYear";
import type { SchoolYearNoticeValue } from "../model/schoolYearNotice";

export function SchoolYearNotice({ notice }: { notice: SchoolYearNoticeValue }): ReactElement {
  const today = useToday();
  const activation = useActivateSchoolYear();
  const { name, startDate, endDate } = notice.schoolYear;
  const startSentence = `${name} starts ${formatShortDate(startDate, today)}.`;

  switch (notice.kind) {
    case "switchYear":
      return (
        <Notice
          icon="calendar"
          tone={startDate > today ? "primary" : "warning"}
          message={
            startDate > today
              ? `Your school year has ended. ${startSentence}`
              : `Today is in ${name}, which isn't your active year.`
          }
          action={{ label: "Switch year", onPress: () => activation.run(notice.schoolYear) }}
        />
      );
    case "yearEnded":
      return (
        <Notice
          icon="calendar"
          tone="warning"
          message={`${name} ended ${formatShortDate(endDate, today)}.`}
          action={{ label: "Add a year", onPress: () => router.navigate("/school-years/new") }}
        />
      );
    case "promotionPending":
      return (
        <Notice
          icon="school"
          message={`Moving up a grade for ${name}?`}
          action={{ label: "Review", onPress: () => router.navigate("/school-years/promotion") }}
        />
      );
    case "yearNotStarted":
      return (
        <Notice
          icon="calendar"
          message={`${startSentence} Goals count from that day.`}
          action={{
            label: "Add a year",
            onPress: () =>
              router.navigate({
                pathname: "/school-years/new",
                params: { ...notice.suggestedRange },
              }),
          }}
        />
      );
  }
}
