/** HTML source. A plain string is always text, so no name or note can reach a page unescaped. */
export interface Markup {
  source: string;
}

/** Null and false render nothing. */
export type Content = Markup | string | number | null | false | Content[];

/** A template tag that escapes every interpolated string. Attribute values need double quotes. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeContent(values[index] ?? null));
  return { source: parts.join("") };
}

function serializeContent(content: Content): string {
  if (content === null || content === false) return "";
  if (Array.isArray(content)) return content.map(serializeContent).join("");
  if (typeof content === "object") return content.source;
  return String(content).replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}
