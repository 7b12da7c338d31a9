import type { Records } from '@/types/records';
import { isObject, MISTAKE, PLAYER, RESULT, type Schema } from './schema';

const VERSION = 1;

export const NO_RECORDS: Records = { players: [], results: [], mistakes: [] };

/** A save as it was found: any of its lists may hold bad records. */
export type Lists = Record<keyof Records, readonly unknown[]>;

export type Parsed =
  | { kind: 'whole'; lists: Records }
  | { kind: 'damaged'; lists: Lists; text: string }
  | { kind: 'newer' };

/**
 * The text is all ASCII. A file cut off inside a longer character is not UTF-8, so its exact
 * text could not be kept aside.
 */
export const formatSave = ({ players, results, mistakes }: Records): string =>
  JSON.stringify({ version: VERSION, players, results, mistakes }).replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

export function parseSave(text: string): Parsed {
  const { version, players, results, mistakes } = parseObject(text);
  if (typeof version === 'number' && version > VERSION) return { kind: 'newer' };

  const lists = { players: listOf(players), results: listOf(results), mistakes: listOf(mistakes) };
  const records = gather([lists], soundRecords);
  const whole =
    version === VERSION &&
    holdsAll(records.players, players) &&
    holdsAll(records.results, results) &&
    holdsAll(records.mistakes, mistakes);
  return whole ? { kind: 'whole', lists: records } : { kind: 'damaged', lists, text };
}

/** All that can be had from several copies: sound records first, then ones that can be mended. */
export const salvage = (copies: Lists[]): Records =>
  gather(copies, (found, schema) =>
    soundRecords([...found, ...found.filter(isObject).map((one) => mend(one, schema))], schema),
  );

function parseObject(text: string): Record<string, unknown> {
  try {
    const value: unknown = JSON.parse(text);
    return isObject(value) ? value : {};
  } catch {
    return {};
  }
}

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

const holdsAll = (kept: readonly unknown[], found: unknown) =>
  Array.isArray(found) && kept.length === found.length;

/** Sifts each list, and leaves out records that belong to no player. */
function gather(copies: Lists[], sift: <T>(found: unknown[], schema: Schema<T>) => T[]): Records {
  const found = (list: keyof Lists) => copies.flatMap((copy) => copy[list]);
  const players = sift(found('players'), PLAYER);
  const ids = new Set(players.map(({ id }) => id));
  const owned = ({ playerId }: { playerId: string }) => ids.has(playerId);
  return {
    players,
    results: sift(found('results'), RESULT).filter(owned),
    mistakes: sift(found('mistakes'), MISTAKE).filter(owned),
  };
}

/** The records that pass every check. Of two with the same key, the first is kept. */
function soundRecords<T>(found: unknown[], { checks, key }: Schema<T>): T[] {
  const fields = Object.entries<(value: unknown) => boolean>(checks);
  const isSound = (value: unknown): value is T =>
    isObject(value) && fields.every(([field, check]) => check(value[field]));
  const keys = new Set<string>();
  return found.filter(isSound).filter((record) => keys.size < keys.add(key(record)).size);
}

function mend<T>(record: Record<string, unknown>, { checks, defaults }: Schema<T>) {
  const needed = Object.entries(defaults).filter(
    ([field]) => !checks[field as keyof T](record[field]),
  );
  return { ...record, ...Object.fromEntries(needed) };
}
