import { router } from "expo-router";
import type { ReactElement } from "react";

import { InitialTile } from "@/components/content/InitialTile";
import { Row } from "@/components/rows/Row";

import type { Subject } from "../model/subject";

/** An archived subject is listed apart from its type, so its row names the type. */
export function SubjectRow({ subject }: { subject: Subject }): ReactElement {
  return (
    <Row
      title={subject.name}
      subtitle={subject.isArchived ? subject.typeName : undefined}
      leading={<InitialTile name={subject.name} accentColor={subject.color} />}
      onPress={() =>
        router.navigate({ pathname: "/subjects/[subjectId]", params: { subjectId: subject.id } })
      }
    />
  );
}
