import { addDays, type LocalDate } from "@/lib/localDate";

import type { Preferences } from "./preferences";

const REMINDER_INTERVAL_DAYS = 30;

type ReminderDates = Pick<Preferences, "firstUnbackedChangeDate" | "backupReminderDismissalDate">;

/** Due 30 days after the first change that no backup holds, and again 30 days after a dismissal. */
export function isBackupReminderDue(
  { firstUnbackedChangeDate, backupReminderDismissalDate }: ReminderDates,
  today: LocalDate,
): boolean {
  const thresholdDate = addDays(today, -REMINDER_INTERVAL_DAYS);
  if (firstUnbackedChangeDate === null || firstUnbackedChangeDate > thresholdDate) return false;
  return backupReminderDismissalDate === null || backupReminderDismissalDate <= thresholdDate;
}
