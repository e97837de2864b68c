import type { ReactElement } from "react";

import { InitialTile } from "@/components/content/InitialTile";

import type { Student } from "../model/student";

export function StudentAvatar({ student }: { student: Student }): ReactElement {
  return <InitialTile name={student.name} accentColor={student.accentColor} shape="circle" />;
}
