import { router } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Field } from "@/components/forms/Field";

import type { Subject } from "../model/subject";

interface SubjectFieldProps {
  /** The selectable subjects. */
  subjects: readonly Subject[];
  subjectId: string;
  errorMessage?: string;
  onChange: (subjectId: string) => void;
}

/** A single choice of subject. A subject added through the New chip becomes the selection. */
export function SubjectField({
  subjects,
  subjectId,
  errorMessage,
  onChange,
}: SubjectFieldProps): ReactElement {
  const previousSubjectsRef = useRef(subjects);
  const selectSubject = useEffectEvent(onChange);

  useEffect(() => {
    const previousIds = new Set(previousSubjectsRef.current.map(({ id }) => id));
    const addedSubject = subjects.find(({ id }) => !previousIds.has(id));
    previousSubjectsRef.current = subjects;
    if (addedSubject) selectSubject(addedSubject.id);
  }, [subjects]);

  return (
    <Field label="Subject" errorMessage={errorMessage}>
      <ChipGroup>
        {subjects.map(({ id, displayName, color }) => (
          <Chip
            key={id}
            role="radio"
            label={displayName}
            accentColor={color}
            isSelected={id === subjectId}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip
          role="button"
          label="New"
          accessibleName="New subject"
          icon="add"
          onPress={() => router.navigate("/subjects/new")}
        />
      </ChipGroup>
    </Field>
  );
}
