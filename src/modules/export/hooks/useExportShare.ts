import { useDatabase } from "@/database/DatabaseProvider";
import { useToday } from "@/hooks/TodayProvider";
import { ignoreError } from "@/lib/errors";
import { FILE_TYPES } from "@/lib/fileTypes";
import type { StoredFile } from "@/services/services";
import { useServices } from "@/services/ServicesContext";
import { type FileShare, useFileShare } from "@/services/useFileShare";

import { buildLogsCsv } from "../data/csvExportRepository";
import { deleteExpiredExports } from "../data/exportFileRepository";
import { loadReport } from "../data/reportRepository";
import { buildCsvFileName, buildReportFileName } from "../model/exportFileName";
import type { ExportFormat, ExportPeriod } from "../model/exportPeriod";
import type { ReportNames, ReportSection } from "../model/report";
import { renderReportHtml } from "../model/reportHtml/renderReportHtml";

interface ExportRequest {
  format: ExportFormat;
  period: ExportPeriod;
  studentIds: readonly string[];
  sections: readonly ReportSection[];
  names: ReportNames;
}

interface ExportShare {
  /** The share of the requested format, so that "Share again" uses the type of its own file. */
  fileShare: FileShare;
  /** True while either format is in progress, because a concurrent share rejects. */
  isPending: boolean;
  shareExport: () => void;
}

export function useExportShare({
  format,
  period,
  studentIds,
  sections,
  names,
}: ExportRequest): ExportShare {
  const database = useDatabase();
  const { files, printing } = useServices();
  const today = useToday();

  function deleteExpiredFiles(): void {
    void deleteExpiredExports(files, today).catch(ignoreError);
  }

  const csvShare = useFileShare(FILE_TYPES.csv, deleteExpiredFiles);
  const reportShare = useFileShare(FILE_TYPES.pdf, deleteExpiredFiles);
  const { range, quarterNumber } = period;

  async function createCsvFile(): Promise<StoredFile> {
    const csv = await database.read((reader) => buildLogsCsv(reader, { range, studentIds }));
    return files.writeText(buildCsvFileName(period, today), csv);
  }

  async function createReportFile(): Promise<StoredFile> {
    const report = await database.read((reader) =>
      loadReport(reader, {
        range,
        studentIds,
        quarterNumber,
        sections,
        schoolName: names.schoolName.trim(),
        parentName: names.parentName.trim(),
        preparedDate: today,
      }),
    );
    const studentNames = report.studentReports.map(({ studentName }) => studentName);
    const fileName = buildReportFileName(period, studentNames, today);
    return printing.printToPdf(fileName, renderReportHtml(report));
  }

  const fileShare = format === "csv" ? csvShare : reportShare;
  return {
    fileShare,
    isPending: csvShare.isPending || reportShare.isPending,
    shareExport: () => fileShare.shareFile(format === "csv" ? createCsvFile : createReportFile),
  };
}
