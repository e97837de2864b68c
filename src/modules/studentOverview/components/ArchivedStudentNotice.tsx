import type { ReactElement } from "react";

import { Notice } from "@/components/feedback/Notice";
import type { Student } from "@/modules/students/model/student";

import { useArchiveStudent } from "../hooks/useArchiveStudent";

export function ArchivedStudentNotice({ student }: { student: Student }): ReactElement {
  const archive = useArchiveStudent(student.id);

  return (
    <Notice
      tone="warning"
      icon="archive"
      message="Archived. Logs stay in History and Export."
      action={{ label: "Restore", onPress: () => archive.run(false) }}
    />
  );
}
