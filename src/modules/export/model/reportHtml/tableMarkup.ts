import { type Content, html, type Markup } from "./markup";

/** Exact, so that a column adds up to its total. Examples: "0:45", "468:20", and "–" for 0. */
export function formatTableMinutes(totalMinutes: number): string {
  if (totalMinutes === 0) return "–";
  return `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, "0")}`;
}

export function renderHeaderRow(labels: readonly Content[]): Markup {
  return html`<tr>
    ${labels.map((label) => html`<th scope="col">${label}</th>`)}
  </tr>`;
}

export function renderRow(label: Content, cells: readonly Content[], className = ""): Markup {
  return html`<tr class="${className}">
    <th scope="row">${label}</th>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

export function renderTable(className: string, labels: readonly Content[], rows: Content): Markup {
  return html`<table class="${className}">
    <thead>
      ${renderHeaderRow(labels)}
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
