import { type ReactElement, useState } from "react";

import { Icon } from "@/components/content/Icon";
import { SectionHeader } from "@/components/content/SectionHeader";
import { ControlledTextField } from "@/components/forms/ControlledTextField";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";

import { GoalCard } from "./GoalCard";
import type { GoalsControl } from "./goalsControl";
import { MINIMUM_DAY_FIELD_PROPS } from "./minimumDayFieldProps";

interface MoreGoalsProps {
  control: GoalsControl;
  studentId: string | null;
  isInitiallyExpanded: boolean;
}

/** The optional goals. It never collapses again, so no entered value or error is hidden. */
export function MoreGoals({ isInitiallyExpanded, ...cardProps }: MoreGoalsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  if (!isExpanded) {
    return (
      <RowGroup>
        <Row
          icon="options"
          title="More goals"
          subtitle="School days and hours at home"
          trailing={<Icon name="chevron-down" size="small" color="secondaryText" />}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeader title="More goals" />
      <GoalCard
        {...cardProps}
        metric="schoolDays"
        icon="calendar"
        title="Days for the year"
        description="If your state counts days"
      >
        <ControlledTextField control={cardProps.control} {...MINIMUM_DAY_FIELD_PROPS} />
      </GoalCard>
      <GoalCard
        {...cardProps}
        metric="homeMinutes"
        icon="home"
        title="Hours at home"
        description="Leaves out logs marked Away from home"
      />
    </>
  );
}
