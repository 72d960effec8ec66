import { readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

export function resolvePath(relativePath: string): string {
  return path.join(__dirname, '../..', relativePath);
}

export function readText(relativePath: string): string {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

/** Returns elements as arrays and attributes as strings. Throws on malformed XML. */
export function readXml(relativePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(relativePath), true);
}
