import type { Task } from '../task';

const CHARACTERS_PER_CHUNK = 200_000;
/** The nesting depth outside an element of a top-level object's array. */
const ELEMENT_DEPTH = 2;

/** Returns undefined, which no JSON text encodes, when `text` is invalid. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Parses a JSON object, except that each object or array inside one of its arrays is replaced by
 * its `[start, end]` offsets in `text`. The caller can then parse those in chunks, whereas one
 * `JSON.parse` of a long history would block the JavaScript thread. Elements from the first overlong
 * string onward are returned parsed.
 */
export function* parseOutline(text: string): Task<unknown> {
  // Skips strings and scalars, and captures the next bracket. The bounds limit the regex stack.
  const bracketPattern = /(?:[^"{}[\]]{1,999}|"(?:[^"\\]|\\.){0,9999}"){0,99}([{}[\]]?)/y;
  const outlineParts: string[] = [];
  let copiedLength = 0;
  let reportedLength = 0;
  let depth = 0;
  let isInArray = false;
  let elementStart = 0;

  for (let match = bracketPattern.exec(text); match?.[0]; match = bracketPattern.exec(text)) {
    const bracket = match[1];
    const offset = bracketPattern.lastIndex;
    if (bracket === '{' || bracket === '[') {
      if (depth === ELEMENT_DEPTH) elementStart = offset - 1;
      depth += 1;
      if (depth === ELEMENT_DEPTH) isInArray = bracket === '[';
    } else if (bracket) {
      depth -= 1;
      if (depth === ELEMENT_DEPTH && isInArray) {
        outlineParts.push(text.slice(copiedLength, elementStart), `[${elementStart},${offset}]`);
        copiedLength = offset;
      }
    }
    if (depth <= 0) break;
    if (offset - reportedLength >= CHARACTERS_PER_CHUNK) {
      reportedLength = offset;
      yield offset / text.length;
    }
  }
  outlineParts.push(text.slice(copiedLength));
  // `trim` also removes a byte order mark.
  return parseJson(outlineParts.join('').trim());
}
