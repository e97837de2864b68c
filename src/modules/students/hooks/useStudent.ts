import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { findStudent } from "../data/studentRepository";
import type { Student } from "../model/student";

export function useStudent(studentId: string): UseQueryResult<Student | null> {
  return useDatabaseQuery(["student", studentId], (reader) => findStudent(reader, studentId));
}
