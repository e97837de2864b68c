import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { useAnnouncement } from "@/components/feedback/useAnnouncement";
import { goBack } from "@/components/navigation/goBack";
import { FormScreen } from "@/components/screens/FormScreen";

import { useAddSubjectForm } from "../hooks/useAddSubjectForm";
import type { SubjectCatalog } from "../model/subjectCatalog";
import { ColorField } from "./ColorField";
import { SubjectNameField } from "./SubjectNameField";
import { SubjectSuggestions } from "./SubjectSuggestions";
import { SubjectTypeField } from "./SubjectTypeField";

interface AddSubjectFormProps {
  title: string;
  catalog: SubjectCatalog;
  requestedTypeId: string | undefined;
}

export function AddSubjectForm({
  title,
  catalog,
  requestedTypeId,
}: AddSubjectFormProps): ReactElement {
  const { control, status, addedName, saveAndAddAnother, applySuggestion, markTypeChosen } =
    useAddSubjectForm(catalog, requestedTypeId);
  const name = useWatch({ control, name: "name" });
  const confirmation = addedName !== null && name === "" ? `${addedName} added` : null;
  useAnnouncement(confirmation);

  return (
    <FormScreen
      title={title}
      {...status}
      submitLabel={confirmation ? "Done" : "Save"}
      onSubmit={confirmation ? goBack : status.onSubmit}
      footerSummary={
        confirmation ? <Notice icon="checkmark-circle" message={confirmation} /> : null
      }
      secondaryAction={
        <Button
          label="Save and add another"
          variant="text"
          isDisabled={confirmation !== null || status.isSaving}
          onPress={saveAndAddAnother}
        />
      }
    >
      <SubjectNameField control={control} />
      <SubjectSuggestions subjects={catalog.subjects} name={name} onSelect={applySuggestion} />
      <SubjectTypeField
        control={control}
        subjectTypes={catalog.subjectTypes}
        hint="A subject's hours count toward its type's goal."
        onSelect={markTypeChosen}
      />
      <ColorField control={control} />
    </FormScreen>
  );
}
