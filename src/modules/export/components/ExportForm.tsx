import { type ReactElement, useState } from "react";

import { Button } from "@/components/controls/Button";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { FileShareNotice } from "@/components/feedback/FileShareNotice";
import { QueryContent } from "@/components/feedback/QueryContent";
import { StackScreen } from "@/components/screens/StackScreen";
import { useToday } from "@/hooks/TodayProvider";

import { useExportPreview } from "../hooks/useExportPreview";
import { useExportShare } from "../hooks/useExportShare";
import { usePersistedName } from "../hooks/usePersistedName";
import {
  type ExportFormat,
  type ExportOptions,
  getDefaultPeriodChoice,
  resolvePeriod,
} from "../model/exportPeriod";
import { DEFAULT_REPORT_SECTIONS } from "../model/report";
import { getSectionsErrorMessage } from "../model/reportValidation";
import { ExportPreviewCard } from "./ExportPreviewCard";
import { ExportStudentsField } from "./ExportStudentsField";
import { PeriodField } from "./PeriodField";
import { QuarterField } from "./QuarterField";
import { ReportNameField } from "./ReportNameField";
import { ReportSectionsField } from "./ReportSectionsField";

const FORMAT_OPTIONS = [
  { value: "csv", label: "Spreadsheet" },
  { value: "report", label: "Printable report" },
] as const;

interface ExportFormProps {
  title: string;
  options: ExportOptions;
  initialFormat: ExportFormat;
  /** An empty array selects all students. */
  initialStudentIds: string[];
}

export function ExportForm({
  title,
  options,
  initialFormat,
  initialStudentIds,
}: ExportFormProps): ReactElement {
  const { students, schoolYears, storedQuarters } = options;
  const today = useToday();
  const [format, setFormat] = useState(initialFormat);
  const [periodChoice, setPeriodChoice] = useState(() => getDefaultPeriodChoice(schoolYears));
  const [selectedStudentIds, setSelectedStudentIds] = useState(initialStudentIds);
  const [sections, setSections] = useState(DEFAULT_REPORT_SECTIONS);
  const schoolName = usePersistedName("schoolName");
  const parentName = usePersistedName("parentName");

  const period = resolvePeriod(periodChoice, format, options, today);
  const studentIds =
    selectedStudentIds.length > 0 ? selectedStudentIds : students.map(({ id }) => id);
  const previewQuery = useExportPreview(format, { range: period.range, studentIds });
  const { fileShare, isPending, shareExport } = useExportShare({
    format,
    period,
    studentIds,
    sections,
    names: { schoolName: schoolName.value, parentName: parentName.value },
  });

  const isReport = format === "report";
  const logCount = previewQuery.data?.logCount ?? 0;
  const sectionsErrorMessage = getSectionsErrorMessage(sections, logCount);
  const isReportValid = !sectionsErrorMessage && schoolName.isValid && parentName.isValid;

  const footer = (
    <>
      <FileShareNotice fileShare={fileShare} />
      <Button
        label={isReport ? "Export PDF" : "Export CSV"}
        isBusy={isPending}
        isDisabled={logCount === 0 || (isReport && !isReportValid)}
        onPress={shareExport}
      />
    </>
  );

  return (
    <StackScreen title={title} footer={footer}>
      <SegmentedControl options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      <PeriodField
        schoolYears={schoolYears}
        choice={periodChoice}
        range={period.range}
        onChange={setPeriodChoice}
      />
      {isReport && period.schoolYear && (
        <QuarterField
          schoolYear={period.schoolYear}
          storedQuarters={storedQuarters}
          quarterNumber={period.quarterNumber}
          onChange={setPeriodChoice}
        />
      )}
      {students.length > 1 && (
        <ExportStudentsField
          students={students}
          studentIds={selectedStudentIds}
          onChange={setSelectedStudentIds}
        />
      )}
      <QueryContent query={previewQuery}>
        {(preview) => <ExportPreviewCard preview={preview} period={period} options={options} />}
      </QueryContent>
      {isReport && (
        <>
          <ReportSectionsField
            sections={sections}
            errorMessage={sectionsErrorMessage}
            onChange={setSections}
          />
          <ReportNameField label="School name (optional)" name={schoolName} />
          <ReportNameField label="Parent name (optional)" name={parentName} />
        </>
      )}
    </StackScreen>
  );
}
