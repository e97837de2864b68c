import { type ReactElement, useState } from "react";

import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import type { Student } from "@/modules/students/model/student";

import { useArchiveStudent } from "../hooks/useArchiveStudent";
import { useStudentLogCount } from "../hooks/useStudentLogCount";
import { DeleteStudentDialog } from "./DeleteStudentDialog";

export function StudentActions({ student }: { student: Student }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const logCountQuery = useStudentLogCount(student.id);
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
          logCount={logCountQuery.isSuccess ? logCountQuery.data : null}
          onArchive={archiveStudent}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
