import { router } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Field } from "@/components/forms/Field";

import type { Subject } from "../model/subject";

/** More chips than this push the next field off the screen, so a selection collapses them. */
const MAXIMUM_EXPANDED_COUNT = 15;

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
  const [isExpanded, setIsExpanded] = useState(false);
  const previousSubjectsRef = useRef(subjects);

  function selectSubject(id: string): void {
    setIsExpanded(false);
    onChange(id);
  }

  const selectAddedSubject = useEffectEvent(selectSubject);

  useEffect(() => {
    const previousIds = new Set(previousSubjectsRef.current.map(({ id }) => id));
    const addedSubject = subjects.find(({ id }) => !previousIds.has(id));
    previousSubjectsRef.current = subjects;
    if (addedSubject) selectAddedSubject(addedSubject.id);
  }, [subjects]);

  const selectedSubject = subjects.find(({ id }) => id === subjectId);
  const isCollapsed =
    selectedSubject !== undefined && subjects.length > MAXIMUM_EXPANDED_COUNT && !isExpanded;
  const visibleSubjects = isCollapsed ? [selectedSubject] : subjects;

  return (
    <Field label="Subject" errorMessage={errorMessage}>
      <ChipGroup>
        {visibleSubjects.map(({ id, displayName, color }) => (
          <Chip
            key={id}
            role="radio"
            label={displayName}
            accentColor={color}
            isSelected={id === subjectId}
            onPress={() => selectSubject(id)}
          />
        ))}
        {isCollapsed ? (
          <Chip
            role="button"
            label="Change"
            accessibleName="Change subject"
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        ) : (
          <Chip
            role="button"
            label="New"
            accessibleName="New subject"
            icon="add"
            onPress={() => router.navigate("/subjects/new")}
          />
        )}
      </ChipGroup>
    </Field>
  );
}
