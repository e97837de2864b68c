import { eq } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import { students } from "@/database/schema";
import type { TableRow } from "@/database/tables";
import { assertUniqueName, sortByName } from "@/lib/names";
import { getAccentColorAt } from "@/theme/accents";

import { type Student, type StudentInput, studentInputSchema } from "../model/student";
import { preservePastGrades } from "./studentGradeRepository";

const DUPLICATE_NAME_MESSAGE = "You already have a student with this name.";

/** Sorted by name. Includes archived students. */
export async function listStudents(reader: Reader): Promise<Student[]> {
  const rows = await reader.select().from(students).orderBy(students.createdAt, students.id);
  return sortByName(rows.map((row, index) => ({ ...row, accentColor: getAccentColorAt(index) })));
}

export async function findStudent(reader: Reader, studentId: string): Promise<Student | null> {
  return (await listStudents(reader)).find(({ id }) => id === studentId) ?? null;
}

export async function createStudent(
  transaction: Transaction,
  input: StudentInput,
): Promise<TableRow<"students">> {
  const values = studentInputSchema.parse(input);
  assertUniqueName(await listStudents(transaction), values.name, DUPLICATE_NAME_MESSAGE);

  const student = {
    ...values,
    id: transaction.generateId(),
    createdAt: new Date().toISOString(),
    isArchived: false,
  };
  await transaction.insert(students).values(student);
  return student;
}

export async function updateStudent(
  transaction: Transaction,
  studentId: string,
  input: StudentInput,
): Promise<void> {
  const values = studentInputSchema.parse(input);
  const allStudents = await listStudents(transaction);
  const student = allStudents.find(({ id }) => id === studentId);
  if (!student) throw new Error(`No student has id ${studentId}`);
  const otherStudents = allStudents.filter(({ id }) => id !== studentId);
  assertUniqueName(otherStudents, values.name, DUPLICATE_NAME_MESSAGE);

  if (values.gradeLevel !== student.gradeLevel) await preservePastGrades(transaction, student);
  await transaction.update(students).set(values).where(eq(students.id, studentId));
}

export async function setStudentArchived(
  transaction: Transaction,
  studentId: string,
  isArchived: boolean,
): Promise<void> {
  await transaction.update(students).set({ isArchived }).where(eq(students.id, studentId));
}

/** Cascades to the student's logs, schedule items, goal overrides, days off and stored grades. */
export async function deleteStudent(transaction: Transaction, studentId: string): Promise<void> {
  await transaction.delete(students).where(eq(students.id, studentId));
}
