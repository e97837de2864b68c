import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QueryScreen } from "@/components/screens/QueryScreen";

import { ExportForm } from "../components/ExportForm";
import { useExportOptions } from "../hooks/useExportOptions";

const TITLE = "Export";

export function ExportScreen(): ReactElement {
  const { format, studentId } = useLocalSearchParams<{ format?: string; studentId?: string }>();
  const optionsQuery = useExportOptions(studentId);

  return (
    <QueryScreen title={TITLE} recordName="student" query={optionsQuery}>
      {(options) => (
        <ExportForm
          title={TITLE}
          options={options}
          initialFormat={format === "report" ? "report" : "csv"}
          initialStudentIds={studentId ? [studentId] : []}
        />
      )}
    </QueryScreen>
  );
}
