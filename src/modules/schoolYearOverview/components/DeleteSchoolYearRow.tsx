import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { showToast } from "@/components/feedback/toast";
import { Dialog } from "@/components/overlays/Dialog";
import { Row } from "@/components/rows/Row";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { getSaveErrorMessage } from "@/lib/errors";
import { deleteSchoolYear } from "@/modules/schoolYears/data/schoolYearRepository";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

export function DeleteSchoolYearRow({ schoolYear }: { schoolYear: SchoolYear }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useDatabaseWrite(deleteSchoolYear, {
    onSuccess() {
      router.dismissTo("/school-years");
      showToast(`Deleted ${schoolYear.name}`);
    },
  });

  function closeDialog(): void {
    setIsDialogOpen(false);
    deletion.reset();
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
        <Dialog
          title={`Delete ${schoolYear.name}?`}
          message="Its goals, days off and saved grade levels will be deleted. Your logs stay in History, but won't count toward any goal."
          actions={[
            {
              label: "Delete",
              variant: "danger",
              isBusy: deletion.status === "pending",
              onPress: () => deletion.run(schoolYear.id),
            },
          ]}
          errorMessage={
            deletion.status === "error" ? getSaveErrorMessage(deletion.error) : undefined
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
