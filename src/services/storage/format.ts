import type { Records } from '@/types/records';
import { isObject, SCHEMAS } from './schema';
import { sift } from './sift';

const VERSION = 1;

export const NO_RECORDS: Records = { players: [], results: [], mistakes: [] };

export interface WholeCopy {
  kind: 'whole';
  text: string;
  records: Records;
}

export interface DamagedCopy {
  kind: 'damaged';
  text: string;
  /** All that is, or stands in the place of, a complete record. */
  found: readonly unknown[];
}

export const formatSave = ({ players, results, mistakes }: Records): string =>
  `{"version":${VERSION},"players":${formatList(players)},"results":${formatList(results)},"mistakes":${formatList(mistakes)}}`;

/** Most changes touch one list, and formatting the others again would be most of their cost. */
const formatted = new WeakMap<readonly object[], string>();

function formatList(list: readonly object[]): string {
  const text = formatted.get(list) ?? toAscii(JSON.stringify(list));
  formatted.set(list, text);
  return text;
}

/** So that a cut cannot fall inside a character. */
const toAscii = (json: string) =>
  json.replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

export function parseSave(text: string): WholeCopy | DamagedCopy | { kind: 'newer' } {
  // An editor may have put a byte order mark first, which counts as white space here.
  const save = parseObject(text.trimStart());
  const version = save?.version ?? Number(/^\s*\{"version":(\d+)/.exec(text)?.[1]);
  if (typeof version === 'number' && version > VERSION) return { kind: 'newer' };

  const { players, results, mistakes } = save ?? {};
  if (!Array.isArray(players) || !Array.isArray(results) || !Array.isArray(mistakes)) {
    return { kind: 'damaged', text, found: findRecords(text) };
  }
  const { records, flawless } = sift({ players, results, mistakes });
  return flawless && version === VERSION
    ? { kind: 'whole', text, records }
    : { kind: 'damaged', text, found: [...players, ...results, ...mistakes] };
}

function parseObject(text: string): Record<string, unknown> | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return isObject(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

const FIELDS = SCHEMAS.flatMap(({ checks }) => Object.keys(checks));

/** A name cannot pass for this, since JSON escapes the quotes in it. */
const RECORD_START = new RegExp(`\\{\\s*"(?:${FIELDS.join('|')})"\\s*:`, 'g');

/** The complete records in a text that is cut off or has holes. */
function findRecords(text: string): unknown[] {
  const starts = Array.from(text.matchAll(RECORD_START), ({ index }) => index);
  return starts.flatMap((start, nth) => objectAtStartOf(text.slice(start, starts[nth + 1])) ?? []);
}

function objectAtStartOf(text: string) {
  for (let end = text.lastIndexOf('}'); end > 0; end = text.lastIndexOf('}', end - 1)) {
    const object = parseObject(text.slice(0, end + 1));
    if (object) return object;
  }
  return undefined;
}
