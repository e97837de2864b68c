import type { ReactElement } from "react";

import { Badge } from "@/components/content/Badge";

import type { GoalPace } from "../model/pace";
import { formatPace } from "../model/progressFormat";

export function PaceBadge({ pace }: { pace: GoalPace }): ReactElement {
  return <Badge label={formatPace(pace)} tone={pace.shortfallValue > 0 ? "warning" : "primary"} />;
}
