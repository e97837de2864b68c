import { formatCount, formatNumber } from "@/lib/numberFormat";

export interface SubjectUsage {
  logCount: number;
  /** The number of students whose weekly schedule has the subject. */
  scheduleCount: number;
}

export interface SubjectTypeUsage {
  /** Includes archivedSubjectCount. */
  subjectCount: number;
  archivedSubjectCount: number;
  /** Defaults and overrides, in every school year. */
  goalCount: number;
}

export function canDeleteSubject({ logCount }: SubjectUsage): boolean {
  return logCount === 0;
}

export function canDeleteType({ subjectCount }: SubjectTypeUsage): boolean {
  return subjectCount === 0;
}

/** The consequence of deleting the subject, or the reason why that is blocked. */
export function describeSubjectDeletion(usage: SubjectUsage): string {
  if (!canDeleteSubject(usage)) {
    return `It has ${formatCount(usage.logCount, "log")}. An archived subject is hidden when you log, and its hours stay in your records.`;
  }
  if (usage.scheduleCount === 0) return "It has no logs and isn't on any schedule.";
  return `It will also be removed from ${formatCount(usage.scheduleCount, "weekly schedule")}.`;
}

/** The consequence of deleting the type, or the reason why that is blocked. */
export function describeTypeDeletion(usage: SubjectTypeUsage): string {
  if (!canDeleteType(usage)) {
    const objectText = usage.subjectCount === 1 ? "that subject" : "them";
    return `It has ${formatSubjectCount(usage)}. Move ${objectText} to another type first.`;
  }
  if (usage.goalCount === 0) return "It has no subjects or goals.";
  return `Its ${formatCount(usage.goalCount, "goal")} will be deleted too. Your other goals won't change.`;
}

/** Examples: "No subjects yet", "1 subject", "4 subjects (1 archived)". */
export function formatSubjectCount(usage: SubjectTypeUsage): string {
  if (usage.subjectCount === 0) return "No subjects yet";
  const countText = formatCount(usage.subjectCount, "subject");
  if (usage.archivedSubjectCount === 0) return countText;
  return `${countText} (${formatNumber(usage.archivedSubjectCount)} archived)`;
}
