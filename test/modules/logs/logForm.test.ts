import { buildNewLogValues } from "@/modules/logs/model/logForm";

import { buildStudent, buildSubject } from "../../support/seeds";

const ada = buildStudent();
const ben = buildStudent({ name: "Ben" });
const archivedCora = buildStudent({ name: "Cora", isArchived: true });

function buildValues({
  students = [ada, ben, archivedCora],
  subjects = [buildSubject()],
  preferredStudentIds = [] as (string | null | undefined)[],
}) {
  return buildNewLogValues({ students, subjects }, preferredStudentIds, "2027-01-07");
}

test.each([
  [["ben", "ada"], ["ben"]],
  [[undefined, "ada"], ["ada"]],
  [["cora", "ada"], ["ada"]],
  [["missing", null], []],
])("preferredStudentIds %j preselects %j", (preferredStudentIds, expectedIds) => {
  expect(buildValues({ preferredStudentIds }).studentIds).toEqual(expectedIds);
});

test("preselects the only student who is not archived", () => {
  expect(buildValues({ students: [ben, archivedCora] }).studentIds).toEqual(["ben"]);
});

test("preselects the only subject", () => {
  expect(buildValues({}).subjectId).toBe("math");
});

test("preselects no subject among several", () => {
  const subjects = [buildSubject(), buildSubject({ name: "Art" })];

  expect(buildValues({ subjects }).subjectId).toBe("");
});
