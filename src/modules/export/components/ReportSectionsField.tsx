import type { ReactElement } from "react";

import { Field } from "@/components/forms/Field";
import { ChoiceRow } from "@/components/rows/ChoiceRow";
import type { RowText } from "@/components/rows/RowContent";
import { RowGroup } from "@/components/rows/RowGroup";
import { toggleItem } from "@/lib/collections";

import { REPORT_SECTIONS, type ReportSection } from "../model/report";

const SECTION_TEXTS: Record<ReportSection, RowText> = {
  summary: { title: "Summary", subtitle: "Hours by subject and month" },
  attendance: { title: "Attendance", subtitle: "Hours for each day" },
  material: { title: "Material covered", subtitle: "Your notes for each subject" },
  dailyLog: { title: "Daily log", subtitle: "Every entry, with running totals" },
};

interface ReportSectionsFieldProps {
  sections: readonly ReportSection[];
  errorMessage?: string;
  onChange: (sections: ReportSection[]) => void;
}

export function ReportSectionsField({
  sections,
  errorMessage,
  onChange,
}: ReportSectionsFieldProps): ReactElement {
  return (
    <Field label="Sections" errorMessage={errorMessage}>
      <RowGroup>
        {REPORT_SECTIONS.map((section) => (
          <ChoiceRow
            key={section}
            role="checkbox"
            {...SECTION_TEXTS[section]}
            isChecked={sections.includes(section)}
            onPress={() => onChange(toggleItem(sections, section))}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
