import { setStudentGrade } from "@/modules/students/data/studentGradeRepository";
import {
  createStudent,
  deleteStudent,
  listStudents,
  setStudentArchived,
  updateStudent,
} from "@/modules/students/data/studentRepository";
import type { StudentGrade } from "@/modules/students/model/studentGrade";

import {
  buildDayOff,
  buildGoal,
  buildLog,
  buildScheduleItem,
  buildSchoolDayGoal,
  buildSchoolYear,
  buildStudent,
  createSeed,
  type Seed,
} from "../../support/seeds";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";

const STORED_GRADE: StudentGrade = { studentId: "ada", schoolYearId: "previous", gradeLevel: "2" };

function createTwoYearSeed(studentGrades: StudentGrade[] = []) {
  const previousYear = buildSchoolYear({
    id: "previous",
    startDate: "2025-08-01",
    endDate: "2026-06-30",
    isActive: false,
  });
  return createSeed({ schoolYears: [previousYear, buildSchoolYear()], studentGrades });
}

async function changeGrade(seed: Seed, gradeLevel: "3" | "4") {
  const database = await createTestDatabase(seed);
  await database.write((transaction) =>
    updateStudent(transaction, "ada", { name: "Ada", gradeLevel }),
  );
  return (await database.readTables()).studentGrades;
}

test("sorts students by name regardless of case and accents", async () => {
  const students = ["Zoë", "Émile", "ben"].map((name) => buildStudent({ name }));
  const database = await createTestDatabase(createSeed({ students }));

  expect((await database.read(listStudents)).map(({ name }) => name)).toEqual([
    "ben",
    "Émile",
    "Zoë",
  ]);
});

test("stores the old grade only for the year that has ended", async () => {
  expect(await changeGrade(createTwoYearSeed(), "4")).toEqual([
    { studentId: "ada", schoolYearId: "previous", gradeLevel: "3" },
  ]);
});

test("stores the old grade for an unfinished year that precedes the active year", async () => {
  const schoolYears = [
    buildSchoolYear({ isActive: false }),
    buildSchoolYear({ id: "next", startDate: "2027-08-01", endDate: "2028-06-30" }),
  ];

  expect(await changeGrade(createSeed({ schoolYears }), "4")).toEqual([
    { studentId: "ada", schoolYearId: "current", gradeLevel: "3" },
  ]);
});

test("keeps a stored grade when the current grade changes", async () => {
  expect(await changeGrade(createTwoYearSeed([STORED_GRADE]), "4")).toEqual([STORED_GRADE]);
});

test("stores no grade when the grade is unchanged", async () => {
  expect(await changeGrade(createTwoYearSeed(), "3")).toEqual([]);
});

test("replaces a stored grade", async () => {
  const database = await createTestDatabase(createTwoYearSeed([STORED_GRADE]));

  await database.write((transaction) =>
    setStudentGrade(transaction, { ...STORED_GRADE, gradeLevel: "1" }),
  );

  expect((await database.readTables()).studentGrades).toMatchObject([{ gradeLevel: "1" }]);
});

test("deletes a student's own rows and keeps defaults and other students' rows", async () => {
  const studentIds = ["ada", "ben"];
  const ownerIds = ["ada", null];
  const database = await createTestDatabase(
    createSeed({
      students: [buildStudent(), buildStudent({ name: "Ben" })],
      activityLogs: studentIds.map((studentId) => buildLog({ studentId })),
      scheduleItems: studentIds.map((studentId) => buildScheduleItem({ studentId })),
      goals: ownerIds.map((studentId) => buildGoal({ studentId })),
      schoolDayGoals: ownerIds.map((studentId) => buildSchoolDayGoal({ studentId })),
      daysOff: ownerIds.map((studentId) => buildDayOff({ studentId })),
      studentGrades: [{ ...STORED_GRADE, schoolYearId: "current" }],
    }),
  );

  await database.write((transaction) => deleteStudent(transaction, "ada"));

  expect(await database.readTables()).toMatchObject({
    students: [{ id: "ben" }],
    activityLogs: [{ studentId: "ben" }],
    scheduleItems: [{ studentId: "ben" }],
    goals: [{ studentId: null }],
    schoolDayGoals: [{ studentId: null }],
    daysOff: [{ studentId: null }],
    studentGrades: [],
  });
});

test.each<[string, Seed]>([
  ["createStudent", (transaction) => createStudent(transaction, { name: "Ben", gradeLevel: "1" })],
  [
    "updateStudent",
    (transaction) => updateStudent(transaction, "ada", { name: "Ada", gradeLevel: "4" }),
  ],
  ["setStudentArchived", (transaction) => setStudentArchived(transaction, "ada", true)],
  ["setStudentGrade", (transaction) => setStudentGrade(transaction, STORED_GRADE)],
  ["deleteStudent", (transaction) => deleteStudent(transaction, "ada")],
])("%s is atomic", async (_name, operation) => {
  await expectAtomicWrite(createTwoYearSeed(), operation);
});
