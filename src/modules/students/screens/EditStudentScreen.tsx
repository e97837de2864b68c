import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QueryScreen } from "@/components/screens/QueryScreen";

import { StudentForm } from "../components/StudentForm";
import { updateStudent } from "../data/studentRepository";
import { useStudent } from "../hooks/useStudent";

const TITLE = "Edit Student";

export function EditStudentScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  const studentQuery = useStudent(studentId);

  return (
    <QueryScreen title={TITLE} recordName="student" query={studentQuery} isForm>
      {(student) => (
        <StudentForm
          title={TITLE}
          student={student}
          save={(transaction, input) => updateStudent(transaction, student.id, input)}
        />
      )}
    </QueryScreen>
  );
}
