import type { ReactElement } from "react";

import { Row } from "@/components/rows/Row";
import { formatDuration } from "@/lib/duration";

import { UNNAMED } from "../model/entries/entry";
import type { ImportChoices } from "../model/importChoices";
import type { PreviewSubject } from "../model/importPreview";
import { ExpandableRowGroup } from "./ExpandableRowGroup";
import { MissingNameRow } from "./MissingNameRow";

interface SubjectListProps {
  subjects: readonly PreviewSubject[];
  choices: ImportChoices["subjects"];
  onEdit: (key: string) => void;
}

/** The subjects that the import creates or that the parent chose. Other subjects need no check. */
export function SubjectList({ subjects, choices, onEdit }: SubjectListProps): ReactElement {
  const listedSubjects = subjects.filter(
    ({ key, existingSubject, totalMinutes }) =>
      (!existingSubject && totalMinutes > 0) ||
      key === UNNAMED ||
      choices.some((choice) => choice.key === key),
  );

  return (
    <ExpandableRowGroup
      label="Subjects"
      items={listedSubjects}
      renderRow={({ key, name, typeName, existingSubject, totalMinutes }) =>
        name === UNNAMED ? (
          <MissingNameRow key={key} choiceName="subject" onPress={() => onEdit(key)} />
        ) : (
          <Row
            key={key}
            icon="book"
            title={name}
            subtitle={existingSubject ? typeName : `New · ${typeName}`}
            value={formatDuration(totalMinutes)}
            onPress={() => onEdit(key)}
          />
        )
      }
    />
  );
}
