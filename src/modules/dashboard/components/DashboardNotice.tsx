import { router } from "expo-router";
import type { ReactElement } from "react";

import { Notice } from "@/components/feedback/Notice";
import { useToday } from "@/hooks/TodayProvider";
import { UnloggedDaysNotice } from "@/modules/logs/components/UnloggedDaysNotice";
import { BackupReminderNotice } from "@/modules/preferences/components/BackupReminderNotice";
import { SchoolYearNotice } from "@/modules/schoolYears/components/SchoolYearNotice";
import { getSchoolYearNotice } from "@/modules/schoolYears/model/schoolYearNotice";

import type { FamilySummary } from "../model/dashboard";

/** At most one notice: the school year first, then unlogged days, then the backup reminder. */
export function DashboardNotice({
  schoolYears,
  unloggedDateCount,
}: Pick<FamilySummary, "schoolYears" | "unloggedDateCount">): ReactElement {
  const schoolYearNotice = getSchoolYearNotice(schoolYears, useToday());

  if (schoolYears.length === 0) {
    return (
      <Notice
        icon="calendar"
        message="Your logs are safe. Totals and goals need a school year."
        action={{ label: "Add a year", onPress: () => router.navigate("/school-years/new") }}
      />
    );
  }
  if (schoolYearNotice) return <SchoolYearNotice notice={schoolYearNotice} />;
  if (unloggedDateCount > 0) return <UnloggedDaysNotice dateCount={unloggedDateCount} />;
  return <BackupReminderNotice />;
}
