import { MAXIMUM_NOTE_LENGTH } from "@/database/schema";

/** Phone keyboards type curly quotes, while imported notes have straight ones. */
const EQUIVALENT_CHARACTERS = ["'‘’ʼ", '"“”', "σςΣ"];
const GLOB_METACHARACTERS = "*?[";

/**
 * Builds the SQLite GLOB patterns that find searchText literally and in any letter case, one for
 * each Unicode form that a note may use. LIKE is unsuitable, because it folds ASCII only. Returns
 * no pattern for blank searchText.
 */
export function buildSearchPatterns(searchText: string): string[] {
  const text = searchText.replaceAll("\0", "").trim();
  if (text === "") return [];
  return [...new Set([text, text.normalize("NFC"), text.normalize("NFD")])].map(buildGlobPattern);
}

function buildGlobPattern(text: string): string {
  // SQLite rejects a pattern above 50,000 bytes. The truncated text is still too long to match.
  const characters = Array.from(text).slice(0, MAXIMUM_NOTE_LENGTH + 1);
  return `*${characters.map(buildCharacterPattern).join("")}*`;
}

function buildCharacterPattern(character: string): string {
  const variants =
    EQUIVALENT_CHARACTERS.find((group) => group.includes(character)) ?? getCaseVariants(character);
  const isLiteral = variants === character && !GLOB_METACHARACTERS.includes(character);
  return isLiteral ? character : `[${variants}]`;
}

/** Omits a variant of several code points, such as "SS" for "ß". */
function getCaseVariants(character: string): string {
  const variants = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  return [...variants].filter((variant) => Array.from(variant).length === 1).join("");
}
