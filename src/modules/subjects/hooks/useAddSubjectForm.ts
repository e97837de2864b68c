import { useRef, useState } from "react";
import type { Control } from "react-hook-form";

import { type FormStatus, useSaveForm } from "@/components/forms/useSaveForm";
import { findByName } from "@/lib/names";

import { createSubject } from "../data/subjectRepository";
import { pickUnusedColor, type SubjectInput, subjectInputSchema } from "../model/subject";
import type { SubjectCatalog } from "../model/subjectCatalog";
import type { SubjectSuggestion } from "../model/subjectSuggestion";

interface AddSubjectFormState {
  control: Control<SubjectInput>;
  status: FormStatus;
  /** The name of the last subject that saveAndAddAnother created. */
  addedName: string | null;
  saveAndAddAnother: () => void;
  applySuggestion: (suggestion: SubjectSuggestion) => void;
  /** Stops applySuggestion from changing typeId for the current subject. */
  markTypeChosen: () => void;
}

/** A requestedTypeId that is not in the catalog is ignored. */
export function useAddSubjectForm(
  { subjects, subjectTypes }: SubjectCatalog,
  requestedTypeId: string | undefined,
): AddSubjectFormState {
  const requestedType = subjectTypes.find(({ id }) => id === requestedTypeId);
  const usedColors = subjects.map(({ color }) => color);
  const [isTypeChosen, setIsTypeChosen] = useState(false);
  const [addedName, setAddedName] = useState<string | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const isAddingAnotherRef = useRef(false);

  const { form, status } = useSaveForm({
    schema: subjectInputSchema,
    defaultValues: {
      name: "",
      typeId: (requestedType ?? subjectTypes[0])?.id ?? "",
      color: pickUnusedColor(usedColors),
    },
    save: createSubject,
    onSaved: (subject) => (isAddingAnotherRef.current ? resetForm(subject) : setIsFinished(true)),
  });

  function resetForm({ name, typeId, color }: SubjectInput): void {
    form.reset({ name: "", typeId, color: pickUnusedColor([...usedColors, color]) });
    setIsTypeChosen(false);
    setAddedName(name);
  }

  function submitForm(isAddingAnother: boolean): void {
    isAddingAnotherRef.current = isAddingAnother;
    status.onSubmit();
  }

  function applySuggestion({ name, typeName }: SubjectSuggestion): void {
    form.setValue("name", name, { shouldDirty: true, shouldValidate: true });
    if (isTypeChosen || requestedType) return;
    const suggestedType = findByName(subjectTypes, typeName) ?? subjectTypes[0];
    if (suggestedType) form.setValue("typeId", suggestedType.id);
  }

  return {
    control: form.control,
    status: { ...status, isFinished, onSubmit: () => submitForm(false) },
    addedName,
    saveAndAddAnother: () => submitForm(true),
    applySuggestion,
    markTypeChosen: () => setIsTypeChosen(true),
  };
}
