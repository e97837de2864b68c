import { type ReactElement, useState } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { RowGroup } from "@/components/rows/RowGroup";

import type { SubjectGroup } from "../model/subjectCatalog";
import { AddTypeSheet } from "./AddTypeSheet";
import { EditTypeSheet } from "./EditTypeSheet";
import { SubjectGroupCard } from "./SubjectGroupCard";
import { SubjectRow } from "./SubjectRow";

export function SubjectGroupList({ groups }: { groups: readonly SubjectGroup[] }): ReactElement {
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [editedGroup, setEditedGroup] = useState<SubjectGroup | null>(null);
  const archivedSubjects = groups
    .flatMap(({ subjects }) => subjects)
    .filter(({ isArchived }) => isArchived);
  const addTypeAction = { label: "Add type", onPress: () => setIsAddSheetOpen(true) };

  return (
    <>
      {groups.map((group) => (
        <SubjectGroupCard key={group.subjectType.id} group={group} onEditType={setEditedGroup} />
      ))}
      {groups.length > 0 ? (
        <Button {...addTypeAction} icon="add" variant="secondary" isSmall />
      ) : (
        <EmptyState
          icon="library"
          title="No types yet"
          message="Every subject belongs to a type, such as Core or Elective."
          action={addTypeAction}
        />
      )}
      {archivedSubjects.length > 0 && (
        <RowGroup label="Archived">
          {archivedSubjects.map((subject) => (
            <SubjectRow key={subject.id} subject={subject} />
          ))}
        </RowGroup>
      )}
      {isAddSheetOpen && <AddTypeSheet onClose={() => setIsAddSheetOpen(false)} />}
      {editedGroup && <EditTypeSheet group={editedGroup} onClose={() => setEditedGroup(null)} />}
    </>
  );
}
