import type { ReactElement } from "react";

import { Card } from "@/components/content/Card";
import { Text } from "@/components/content/Text";
import { SwitchField } from "@/components/forms/SwitchField";
import { formatCount } from "@/lib/numberFormat";
import { formatWrappingRange } from "@/lib/wrapping";
import type { SchoolYearInput } from "@/modules/schoolYears/model/schoolYear";

interface SchoolYearOfferProps {
  years: readonly SchoolYearInput[];
  /** The logs outside every existing school year. */
  logCount: number;
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
}

export function SchoolYearOffer({
  years,
  logCount,
  isAccepted,
  onChange,
}: SchoolYearOfferProps): ReactElement {
  const onlyYear = years.length === 1 ? years[0] : undefined;
  const consequence = isAccepted
    ? "You can change a year's dates later."
    : "Logs like these count toward no goal.";

  return (
    <Card>
      <SwitchField
        label={onlyYear ? `Add school year ${onlyYear.name}` : `Add ${years.length} school years`}
        hint={onlyYear ? formatWrappingRange(onlyYear) : years.map(({ name }) => name).join(", ")}
        value={isAccepted}
        onChange={onChange}
      />
      <Text variant="secondary">{`${formatCount(logCount, "log has", "logs have")} no school year yet. ${consequence}`}</Text>
    </Card>
  );
}
