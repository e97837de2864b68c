import type { ReactElement } from "react";

import { Row } from "@/components/rows/Row";

import { MISSING_NAME_PROMPTS } from "../model/plan/findImportBlocker";

interface MissingNameRowProps {
  choiceName: keyof typeof MISSING_NAME_PROMPTS;
  onPress: () => void;
}

/** Stands for the student or subject of a file that has no column for it. */
export function MissingNameRow({ choiceName, onPress }: MissingNameRowProps): ReactElement {
  return (
    <Row
      icon="help"
      tone="warning"
      title={MISSING_NAME_PROMPTS[choiceName]}
      subtitle="The file doesn't say."
      onPress={onPress}
    />
  );
}
