import type { ReactElement } from "react";

import { StudentForm } from "../components/StudentForm";
import { createStudent } from "../data/studentRepository";

export function AddStudentScreen(): ReactElement {
  return <StudentForm title="Add Student" save={createStudent} />;
}
