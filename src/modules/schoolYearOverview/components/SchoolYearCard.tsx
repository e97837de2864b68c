import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/content/Badge";
import { SummaryCard } from "@/components/content/SummaryCard";
import { Text } from "@/components/content/Text";
import { Button } from "@/components/controls/Button";
import { formatWrappingRange } from "@/lib/wrapping";
import { useActivateSchoolYear } from "@/modules/schoolYears/hooks/useActivateSchoolYear";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

export function SchoolYearCard({ schoolYear }: { schoolYear: SchoolYear }): ReactElement {
  const activation = useActivateSchoolYear();

  return (
    <SummaryCard
      icon="calendar"
      headline={schoolYear.name}
      description={formatWrappingRange(schoolYear)}
    >
      {schoolYear.isActive ? (
        <View style={styles.badge}>
          <Badge label="Active" />
        </View>
      ) : (
        <Button
          label="Make active"
          variant="secondary"
          isSmall
          isBusy={activation.status === "pending"}
          isSpinnerDelayed
          onPress={() => activation.run(schoolYear)}
        />
      )}
      <Text variant="secondary" isCentered>
        The dashboard shows the active year.
      </Text>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "center" },
});
