import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { showToast } from "@/components/feedback/toast";
import { DeleteDialog } from "@/components/overlays/DeleteDialog";
import { Row } from "@/components/rows/Row";
import { deleteSchoolYear } from "@/modules/schoolYears/data/schoolYearRepository";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

export function DeleteSchoolYearRow({ schoolYear }: { schoolYear: SchoolYear }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function returnToList(): void {
    router.dismissTo("/school-years");
    showToast(`Deleted ${schoolYear.name}`);
  }

  return (
    <>
      <Row
        icon="trash"
        tone="danger"
        title="Delete school year"
        trailing={null}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteDialog
          title={`Delete ${schoolYear.name}?`}
          message="Its goals, days off and saved grade levels will be deleted. Your logs stay in History, but won't count toward any goal."
          deleteRecord={(transaction) => deleteSchoolYear(transaction, schoolYear.id)}
          onDeleted={returnToList}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
