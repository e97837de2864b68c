import type { DateRange } from "@/lib/localDate";

/** The conditions combine with AND. Null and blank searchText match every log. */
export interface HistoryFilters {
  studentId: string | null;
  subjectId: string | null;
  typeId: string | null;
  dateRange: DateRange | null;
  searchText: string;
}

export const EMPTY_FILTERS: HistoryFilters = {
  studentId: null,
  subjectId: null,
  typeId: null,
  dateRange: null,
  searchText: "",
};
