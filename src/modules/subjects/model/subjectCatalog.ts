import type { Subject, SubjectType } from "./subject";
import type { SubjectTypeUsage, SubjectUsage } from "./usage";

export interface SubjectCatalog {
  /** Includes archived subjects. */
  subjects: Subject[];
  subjectTypes: SubjectType[];
}

export interface SubjectDetail {
  subject: Subject;
  usage: SubjectUsage;
  subjectTypes: SubjectType[];
}

export interface SubjectGroup {
  subjectType: SubjectType;
  usage: SubjectTypeUsage;
  /** Includes archived subjects. */
  subjects: Subject[];
}
