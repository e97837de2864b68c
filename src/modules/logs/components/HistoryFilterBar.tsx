import { type ReactElement, useState } from "react";

import { IconTile } from "@/components/content/IconTile";
import { InitialTile } from "@/components/content/InitialTile";
import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { useToday } from "@/hooks/TodayProvider";
import { formatShortDate } from "@/lib/dateFormat";
import type { DateRange, LocalDate } from "@/lib/localDate";
import { StudentAvatar } from "@/modules/students/components/StudentAvatar";

import { EMPTY_FILTERS, hasChosenFilter, type HistoryFilters } from "../model/historyFilters";
import type { LogOptions } from "../model/logOptions";
import { DateFilterSheet } from "./DateFilterSheet";
import { FilterChip } from "./FilterChip";
import { RecordFilter } from "./RecordFilter";

interface HistoryFilterBarProps {
  filters: HistoryFilters;
  options: LogOptions;
  onChange: (changes: Partial<HistoryFilters>) => void;
}

export function HistoryFilterBar({
  filters,
  options,
  onChange,
}: HistoryFilterBarProps): ReactElement {
  const today = useToday();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  // With a filter set the chips wrap, so no filter that affects the totals is off screen.
  const isSingleRow = !hasChosenFilter(filters);

  function selectDateRange(dateRange: DateRange | null): void {
    setIsDateSheetOpen(false);
    onChange({ dateRange });
  }

  return (
    <ChipGroup isScrollable={isSingleRow}>
      <RecordFilter
        filterName="Student"
        allLabel="All students"
        allIcon="people"
        choices={options.students.map((student) => ({
          ...student,
          leading: <StudentAvatar student={student} />,
        }))}
        selectedId={filters.studentId}
        isStretched={isSingleRow}
        onChange={(studentId) => onChange({ studentId })}
      />
      <RecordFilter
        filterName="Subject"
        allLabel="All subjects"
        allIcon="book"
        choices={options.subjects.map((subject) => ({
          ...subject,
          name: subject.displayName,
          leading: <InitialTile name={subject.name} accentColor={subject.color} />,
        }))}
        selectedId={filters.subjectId}
        isStretched={isSingleRow}
        onChange={(subjectId) => onChange({ subjectId })}
      />
      <RecordFilter
        filterName="Type"
        allLabel="All types"
        allIcon="pricetags"
        choices={options.subjectTypes.map((subjectType) => ({
          ...subjectType,
          leading: <IconTile icon="pricetag" tone="neutral" />,
        }))}
        selectedId={filters.typeId}
        isStretched={isSingleRow}
        onChange={(typeId) => onChange({ typeId })}
      />
      <FilterChip
        filterName="Dates"
        valueText={filters.dateRange ? formatShortRange(filters.dateRange, today) : undefined}
        isStretched={isSingleRow}
        onPress={() => setIsDateSheetOpen(true)}
      />
      {hasChosenFilter(filters) && (
        <Chip
          role="button"
          label="Reset"
          accessibleName="Reset filters"
          icon="close"
          onPress={() => onChange(EMPTY_FILTERS)}
        />
      )}
      {isDateSheetOpen && (
        <DateFilterSheet
          dateRange={filters.dateRange}
          schoolYears={options.schoolYears}
          onSelect={selectDateRange}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </ChipGroup>
  );
}

function formatShortRange({ startDate, endDate }: DateRange, today: LocalDate): string {
  const startText = formatShortDate(startDate, today);
  return startDate === endDate ? startText : `${startText} – ${formatShortDate(endDate, today)}`;
}
