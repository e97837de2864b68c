import { type ReactElement, useState } from "react";

import { ErrorText } from "@/components/feedback/ErrorText";
import { showToast } from "@/components/feedback/toast";
import { DeleteDialog } from "@/components/overlays/DeleteDialog";
import { Dialog } from "@/components/overlays/Dialog";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { getSaveErrorMessage } from "@/lib/errors";

import { deleteSubject, setSubjectArchived } from "../data/subjectRepository";
import type { SubjectDetail } from "../model/subjectCatalog";
import { canDeleteSubject, describeSubjectDeletion } from "../model/usage";

interface SubjectActionsProps {
  detail: SubjectDetail;
  onArchivedChange: (isArchived: boolean) => void;
  onDeleted: () => void;
}

/** Archive or Restore, and Delete, which offers Archive instead when the subject has logs. */
export function SubjectActions({
  detail: { subject, usage },
  onArchivedChange,
  onDeleted,
}: SubjectActionsProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const archiving = useDatabaseWrite(
    (transaction, isArchived: boolean) => setSubjectArchived(transaction, subject.id, isArchived),
    { onSuccess: (_, isArchived) => onArchivedChange(isArchived) },
  );

  function archiveSubject(): void {
    setIsDialogOpen(false);
    archiving.run(true);
  }

  return (
    <>
      <RowGroup>
        {subject.isArchived ? (
          <Row
            icon="arrow-undo"
            title="Restore subject"
            subtitle="Show it again when you log"
            trailing={null}
            onPress={() => archiving.run(false)}
          />
        ) : (
          <Row
            icon="archive"
            title="Archive subject"
            subtitle="Hide it and keep its hours"
            trailing={null}
            onPress={archiveSubject}
          />
        )}
        <Row
          icon="trash"
          tone="danger"
          title="Delete subject"
          trailing={null}
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      {archiving.status === "error" && <ErrorText message={getSaveErrorMessage(archiving.error)} />}
      {isDialogOpen && canDeleteSubject(usage) && (
        <DeleteDialog
          title={`Delete ${subject.name}?`}
          message={describeSubjectDeletion(usage)}
          deleteRecord={(transaction) => deleteSubject(transaction, subject.id)}
          onDeleted={() => {
            onDeleted();
            showToast(`${subject.name} deleted`);
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
      {isDialogOpen && !canDeleteSubject(usage) && (
        <Dialog
          title={`${subject.name} can't be deleted`}
          message={describeSubjectDeletion(usage)}
          actions={subject.isArchived ? [] : [{ label: "Archive", onPress: archiveSubject }]}
          cancelLabel={subject.isArchived ? "Keep archived" : "Cancel"}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
