import type { ReactElement } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Field } from "@/components/forms/Field";

import type { Subject } from "../model/subject";
import { listSubjectSuggestions, type SubjectSuggestion } from "../model/subjectSuggestion";

interface SubjectSuggestionsProps {
  /** The existing subjects, whose names are not suggested. */
  subjects: readonly Subject[];
  /** The current text of the name field. */
  name: string;
  onSelect: (suggestion: SubjectSuggestion) => void;
}

export function SubjectSuggestions({
  subjects,
  name,
  onSelect,
}: SubjectSuggestionsProps): ReactElement | null {
  const suggestions = listSubjectSuggestions(subjects);
  if (suggestions.length === 0) return null;

  return (
    <Field label="Common subjects">
      <ChipGroup>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.name}
            role="radio"
            label={suggestion.name}
            isSelected={suggestion.name === name}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
