import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/controls/Button";
import { goBack } from "@/components/navigation/goBack";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";
import type { LocalDate } from "@/lib/localDate";

import { BackfillEmptyState } from "../components/BackfillEmptyState";
import { BackfillFilterBar } from "../components/BackfillFilterBar";
import { BackfillFooter } from "../components/BackfillFooter";
import { BackfillList } from "../components/BackfillList";
import { useBackfill } from "../hooks/useBackfill";
import type { BackfillFilter } from "../model/backfill";

const TITLE = "Catch Up";

export function BackfillScreen(): ReactElement {
  const { studentId = null } = useLocalSearchParams<{ studentId?: string }>();
  const [filter, setFilter] = useState<BackfillFilter>({ period: "recent", studentId });
  const [selectedDates, setSelectedDates] = useState<LocalDate[]>([]);
  const backfillQuery = useBackfill(filter);

  // Under another filter, the same date can stand for other students.
  function changeFilter(nextFilter: BackfillFilter): void {
    if (nextFilter.period === filter.period && nextFilter.studentId === filter.studentId) return;
    setSelectedDates([]);
    setFilter(nextFilter);
  }

  return (
    <QueryScreen title={TITLE} recordName="student" query={backfillQuery}>
      {(backfill) => (
        <StackScreen
          title={TITLE}
          isScrollable={false}
          footer={
            backfill.days.length === 0 ? (
              <Button label="Done" variant="secondary" onPress={goBack} />
            ) : (
              <BackfillFooter
                filter={filter}
                selectedDays={backfill.days.filter(({ date }) => selectedDates.includes(date))}
                onSaved={() => setSelectedDates([])}
              />
            )
          }
        >
          <BackfillList
            backfill={backfill}
            selectedDates={selectedDates}
            header={
              backfill.schoolYear && (
                <BackfillFilterBar
                  students={backfill.students}
                  filter={filter}
                  onChange={changeFilter}
                />
              )
            }
            emptyState={
              <BackfillEmptyState
                backfill={backfill}
                filter={filter}
                onChangeFilter={changeFilter}
              />
            }
            onChangeSelection={setSelectedDates}
          />
        </StackScreen>
      )}
    </QueryScreen>
  );
}
