import type { ReactElement } from "react";

import { Notice } from "@/components/feedback/Notice";
import { showToast } from "@/components/feedback/toast";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { goBack } from "@/components/navigation/goBack";
import { FormScreen } from "@/components/screens/FormScreen";

import { updateSubject } from "../data/subjectRepository";
import { subjectInputSchema } from "../model/subject";
import type { SubjectDetail } from "../model/subjectCatalog";
import { ColorField } from "./ColorField";
import { SubjectActions } from "./SubjectActions";
import { SubjectNameField } from "./SubjectNameField";
import { SubjectTypeField } from "./SubjectTypeField";

interface EditSubjectFormProps {
  title: string;
  detail: SubjectDetail;
  onDeleted: () => void;
}

export function EditSubjectForm({ title, detail, onDeleted }: EditSubjectFormProps): ReactElement {
  const { subject, subjectTypes, usage } = detail;
  const { form, status } = useSaveForm({
    schema: subjectInputSchema,
    defaultValues: { name: subject.name, typeId: subject.typeId, color: subject.color },
    save: (transaction, input) => updateSubject(transaction, subject.id, input),
  });

  /** A form with unsaved changes stays open, so that they can still be saved. */
  function closeUnchangedForm(isArchived: boolean): void {
    if (status.hasUnsavedChanges) return;
    goBack();
    showToast(`${subject.name} ${isArchived ? "archived" : "restored"}`);
  }

  return (
    <FormScreen title={title} {...status}>
      {subject.isArchived && (
        <Notice
          tone="warning"
          icon="archive"
          message="This subject is archived. Its hours still count."
        />
      )}
      <SubjectNameField control={form.control} />
      <SubjectTypeField
        control={form.control}
        subjectTypes={subjectTypes}
        hint={usage.logCount > 0 ? "Changing the type also moves its past hours." : undefined}
      />
      <ColorField control={form.control} />
      <SubjectActions detail={detail} onArchivedChange={closeUnchangedForm} onDeleted={onDeleted} />
    </FormScreen>
  );
}
