import type { ReactElement } from "react";

import { Card } from "@/components/content/Card";
import { InitialTile } from "@/components/content/InitialTile";
import { SectionHeader } from "@/components/content/SectionHeader";
import { Text } from "@/components/content/Text";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatHours } from "@/lib/duration";

import type { StudentYear } from "../model/studentDetail";

export function SubjectHoursSection({
  loggedSubjects,
}: Pick<StudentYear, "loggedSubjects">): ReactElement {
  return (
    <>
      <SectionHeader title="Hours by subject" />
      {loggedSubjects.length === 0 ? (
        <Card>
          <Text color="secondaryText">Nothing logged this year yet.</Text>
        </Card>
      ) : (
        <RowGroup>
          {loggedSubjects.map(({ id, name, color, typeName, totalMinutes }) => (
            <Row
              key={id}
              leading={<InitialTile name={name} accentColor={color} />}
              title={name}
              subtitle={typeName}
              value={formatHours(totalMinutes)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
