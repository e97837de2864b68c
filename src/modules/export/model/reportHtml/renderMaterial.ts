import { groupBy } from "@/lib/collections";

import type { ExportLog } from "../exportLog";
import type { ReportContext, StudentReport } from "../report";
import { html, type Markup } from "./markup";

export function renderMaterial({ logs }: StudentReport, { subjects }: ReportContext): Markup {
  const logsBySubjectId = groupBy(logs, (log) => log.subject.id);

  const subjectMarkups = subjects.flatMap(({ id, displayName }) => {
    const notes = listDistinctNotes(logsBySubjectId.get(id) ?? []);
    if (notes.length === 0) return [];
    return html`<h3>${displayName}</h3>
      <ul>
        ${notes.map((note) => html`<li class="note">${note}</li>`)}
      </ul>`;
  });
  if (subjectMarkups.length === 0)
    return html`<p class="empty">No notes were logged in this period.</p>`;
  return html`${subjectMarkups}`;
}

/** In the order of logs. Of notes that differ only by letter case, the first is kept. */
function listDistinctNotes(logs: readonly ExportLog[]): string[] {
  const notes = logs.flatMap(({ note }) => note ?? []);
  const notesByKey = groupBy(notes, (note) => note.toLowerCase());
  return [...notesByKey.values()].flatMap((spellings) => spellings.slice(0, 1));
}
