import { router } from "expo-router";
import type { ReactElement } from "react";

import { InitialTile } from "@/components/content/InitialTile";
import { SectionHeader } from "@/components/content/SectionHeader";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatHours } from "@/lib/duration";
import type { Student } from "@/modules/students/model/student";

import type { StudentYear } from "../model/studentDetail";

interface SubjectHoursSectionProps extends Pick<StudentYear, "loggedSubjects"> {
  student: Student;
}

export function SubjectHoursSection({
  student,
  loggedSubjects,
}: SubjectHoursSectionProps): ReactElement {
  function openLogActivity(): void {
    router.navigate({ pathname: "/logs/new", params: { studentId: student.id } });
  }

  return (
    <>
      <SectionHeader title="Hours by subject" />
      <RowGroup>
        {loggedSubjects.length === 0 &&
          (student.isArchived ? (
            <Row icon="library" tone="neutral" title="Nothing logged this year" />
          ) : (
            <Row
              icon="library"
              title="Log an activity"
              subtitle="Nothing logged this year yet"
              onPress={openLogActivity}
            />
          ))}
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
    </>
  );
}
