import * as v from 'valibot';
import { READ_FAILED, type StoredItems } from './readItems';
import type { LoadProblem } from './types';

const STORAGE_VERSION = 1;

const newerEnvelopeSchema = v.object({ version: v.pipe(v.number(), v.gtValue(STORAGE_VERSION)) });
const envelopeSchema = v.object({ version: v.literal(STORAGE_VERSION), data: v.unknown() });

export interface ParsedItem<Data> {
  /** Null when the key is absent or has a problem. */
  data: Data | null;
  problem: LoadProblem | null;
}

export function serializeItem(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

export function parseItem<Data>(
  items: StoredItems,
  key: string,
  schema: v.GenericSchema<unknown, Data>,
): ParsedItem<Data> {
  const text = items.get(key) ?? null;
  if (text === null) {
    return { data: null, problem: null };
  }
  if (text === READ_FAILED) {
    return { data: null, problem: 'read_failed' };
  }
  try {
    const envelope: unknown = JSON.parse(text);
    return v.is(envelopeSchema, envelope)
      ? { data: v.parse(schema, envelope.data), problem: null }
      : { data: null, problem: v.is(newerEnvelopeSchema, envelope) ? 'newer_version' : 'corrupt' };
  } catch {
    return { data: null, problem: 'corrupt' };
  }
}

/** A locked key may hold valid data that this launch cannot see, so it is never written. */
export function isKeyLocked(problem: LoadProblem | null): boolean {
  return problem === 'read_failed' || problem === 'newer_version';
}
