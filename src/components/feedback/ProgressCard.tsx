import type { ReactElement } from "react";

import type { IconName } from "../content/Icon";
import { ProgressBar } from "../content/ProgressBar";
import { SummaryCard } from "../content/SummaryCard";

interface ProgressCardProps {
  icon: IconName;
  headline: string;
  /** The accessible name of the progress bar. */
  label: string;
  percent: number;
}

/** The progress of a long database write. */
export function ProgressCard({ icon, headline, label, percent }: ProgressCardProps): ReactElement {
  return (
    <SummaryCard icon={icon} headline={headline} description="Keep Hoursprout open for a moment.">
      <ProgressBar label={label} percent={percent} />
    </SummaryCard>
  );
}
