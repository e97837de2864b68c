import dayjs from "dayjs";

import { formatDuration } from "@/lib/duration";
import { listDates } from "@/lib/localDate";
import { formatCount } from "@/lib/numberFormat";
import { getWeekday, listWeekdays, MONDAY_TO_FRIDAY, WEEKDAY_NAMES } from "@/lib/weekday";

import {
  MAXIMUM_MONTHS_PER_PAGE,
  type RangeTotals,
  type ReportContext,
  type ReportDay,
  type StudentReport,
} from "../report";
import { describeSchoolDayRule } from "./describeSchoolDayRule";
import { type Content, html, type Markup } from "./markup";
import { formatTableMinutes, renderRow, renderTable } from "./tableMarkup";

const MONTHS_PER_YEAR = 12;
const DAY_NUMBERS = Array.from({ length: 31 }, (_, index) => index + 1);

export function renderAttendance(
  { period, months }: StudentReport,
  context: ReportContext,
): Markup {
  const columnCount = months.length <= MAXIMUM_MONTHS_PER_PAGE ? months.length : MONTHS_PER_YEAR;
  const tables: Markup[] = [];
  for (let offset = 0; offset < months.length; offset += columnCount) {
    tables.push(renderCalendar(months.slice(offset, offset + columnCount)));
  }
  const hasShortDay = period.days.some((day) => !day.isSchoolDay);

  return html`${tables}
    <p class="attendance-total">
      ${formatCount(period.schoolDayCount, "school day")} · ${formatDuration(period.totalMinutes)}
    </p>
    <p class="footnote">
      Times are hours:minutes. ${describeSchoolDayRule(context)}
      ${hasShortDay && "A time in parentheses counts toward hours but not as a school day."}
    </p>`;
}

/** A column for each month and a row for each day number. */
function renderCalendar(months: readonly RangeTotals[]): Markup {
  const monthLabels = months.map(({ range }) => {
    const month = dayjs(range.startDate);
    return html`${month.format("MMM")} <small>${month.format("YYYY")}</small>`;
  });
  const columns = months.map(buildCellsByDayNumber);
  const dayRows = DAY_NUMBERS.map((dayNumber) => {
    const cells = columns.map((column) => column.get(dayNumber) ?? null);
    return renderRow(dayNumber, cells);
  });
  const dayCounts = months.map((month) => month.schoolDayCount);
  const hourTotals = months.map((month) => formatTableMinutes(month.totalMinutes));

  const rows = [
    dayRows,
    renderRow("Days", dayCounts, "total"),
    renderRow("Hours", hourTotals, "total"),
  ];
  return renderTable("calendar", ["Day", ...monthLabels], rows);
}

/** Has no entry for a day outside range. */
function buildCellsByDayNumber({ range, days }: RangeTotals): Map<number, Content> {
  const weekdays = listWeekdays(getWeekday(range.startDate));
  const unloggedLabels = weekdays.map((weekday) =>
    MONDAY_TO_FRIDAY.includes(weekday) ? "–" : WEEKDAY_NAMES[weekday].slice(0, 3),
  );

  return new Map(
    listDates(range).map((date, index) => {
      const day = days.find((candidate) => candidate.date === date);
      const unloggedLabel = unloggedLabels[index % weekdays.length] ?? null;
      return [Number(date.slice(-2)), day ? formatDay(day) : html`<small>${unloggedLabel}</small>`];
    }),
  );
}

function formatDay({ totalMinutes, isSchoolDay }: ReportDay): string {
  const time = formatTableMinutes(totalMinutes);
  return isSchoolDay ? time : `(${time})`;
}
