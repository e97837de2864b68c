import type { ReactElement } from "react";

import { QueryContent } from "@/components/feedback/QueryContent";
import { TabScreen } from "@/components/screens/TabScreen";
import { useToday } from "@/hooks/TodayProvider";
import { formatLongDate } from "@/lib/dateFormat";

import { FamilyOverview } from "../components/FamilyOverview";
import { FirstRun } from "../components/FirstRun";
import { useDashboard } from "../hooks/useDashboard";
import { useGreeting } from "../hooks/useGreeting";
import { useOtherWeek } from "../hooks/useOtherWeek";

export function DashboardScreen(): ReactElement {
  const today = useToday();
  const greeting = useGreeting();
  // Reads run in call order, so the chart has its data when the cards first render.
  const otherWeekQuery = useOtherWeek();
  const dashboardQuery = useDashboard();
  const hasGreeting = dashboardQuery.data?.kind === "family" || dashboardQuery.isError;

  return (
    <TabScreen
      overline={hasGreeting ? formatLongDate(today, today) : undefined}
      title={hasGreeting ? greeting : undefined}
      titleColor="primary"
    >
      <QueryContent query={dashboardQuery}>
        {(dashboard) =>
          dashboard.kind === "setup" ? (
            <FirstRun setup={dashboard} />
          ) : (
            <FamilyOverview summary={dashboard} otherWeekQuery={otherWeekQuery} />
          )
        }
      </QueryContent>
    </TabScreen>
  );
}
