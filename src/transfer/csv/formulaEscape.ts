/**
 * Text that the export prefixes with an apostrophe. Papa Parse's default pattern misses text with a
 * line break. Leading apostrophes match too, so that `unescapeFormula` is an exact inverse.
 */
export const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
