import { router } from "expo-router";
import type { ReactElement } from "react";

import { Badge } from "@/components/content/Badge";
import { Icon } from "@/components/content/Icon";
import { IconTile } from "@/components/content/IconTile";
import { Touchable } from "@/components/controls/Touchable";
import { buildRowLabel, RowContent } from "@/components/rows/RowContent";
import { formatWrappingRange } from "@/lib/wrapping";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

export function SchoolYearRow({ schoolYear }: { schoolYear: SchoolYear }): ReactElement {
  const rowText = { title: schoolYear.name, subtitle: formatWrappingRange(schoolYear) };
  const badgeLabel = schoolYear.isActive ? "Active" : undefined;
  const params = { schoolYearId: schoolYear.id };

  return (
    <Touchable
      role="button"
      label={buildRowLabel({ ...rowText, value: badgeLabel })}
      onPress={() => router.navigate({ pathname: "/school-years/[schoolYearId]", params })}
    >
      <RowContent
        {...rowText}
        leading={<IconTile icon="calendar" tone={schoolYear.isActive ? "primary" : "neutral"} />}
        trailing={
          <>
            {badgeLabel && <Badge label={badgeLabel} />}
            <Icon name="chevron-forward" size="small" color="secondaryText" />
          </>
        }
      />
    </Touchable>
  );
}
