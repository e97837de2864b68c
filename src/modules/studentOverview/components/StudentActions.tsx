import { type ReactElement, useState } from "react";

import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import type { Student } from "@/modules/students/model/student";

import { useArchiveStudent } from "../hooks/useArchiveStudent";
import { DeleteStudentDialog } from "./DeleteStudentDialog";

interface StudentActionsProps {
  student: Student;
  logCount: number;
}

export function StudentActions({ student, logCount }: StudentActionsProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const archive = useArchiveStudent(student.id);

  function archiveStudent(): void {
    setIsDialogOpen(false);
    archive.run(true);
  }

  return (
    <>
      <RowGroup>
        {!student.isArchived && (
          <Row
            icon="archive"
            title="Archive student"
            subtitle="Hide from the dashboard, keep every log"
            trailing={null}
            onPress={archiveStudent}
          />
        )}
        <Row
          icon="trash"
          tone="danger"
          title="Delete student"
          trailing={null}
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      {isDialogOpen && (
        <DeleteStudentDialog
          student={student}
          logCount={logCount}
          onArchive={archiveStudent}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
