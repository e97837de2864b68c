/** Counts of one date's schedule items, without those of students who have the day off. */
export interface FamilyDayStatus {
  scheduledCount: number;
  remainingCount: number;
}
