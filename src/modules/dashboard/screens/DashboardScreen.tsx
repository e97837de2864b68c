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
  const { data: dashboard, isError } = useDashboard();
  const hasGreeting = dashboard?.kind === "family" || isError;

  return (
    <TabScreen
      overline={hasGreeting ? formatLongDate(today, today) : undefined}
      title={hasGreeting ? greeting : undefined}
      titleColor="primary"
    >
      <DashboardContent />
    </TabScreen>
  );
}

/** Subscribes to the queries itself, so a reload does not render TabScreen again. */
function DashboardContent(): ReactElement {
  // Reads run in call order, so the chart has its data when the cards first render.
  const otherWeekQuery = useOtherWeek();
  const dashboardQuery = useDashboard();

  return (
    <QueryContent query={dashboardQuery}>
      {(dashboard) =>
        dashboard.kind === "setup" ? (
          <FirstRun setup={dashboard} />
        ) : (
          <FamilyOverview summary={dashboard} otherWeekQuery={otherWeekQuery} />
        )
      }
    </QueryContent>
  );
}
