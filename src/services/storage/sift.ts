import type { Records } from '@/types/records';
import { isObject, MISTAKE, PLAYER, RESULT, type Schema } from './schema';

/** Values from a save, any of which may be a bad record or none. */
type Found = Record<keyof Records, readonly unknown[]>;

/** Makes records of what was found. `flawless` says that none was dropped or had a bad field. */
export function sift(found: Found): { records: Records; flawless: boolean } {
  let mendedAny = false;

  /** Of two records with the same key the later counts, unless it had to be mended. */
  function siftList<T>(values: readonly unknown[], schema: Schema<T>): T[] {
    const kept = new Map<string, T>();
    for (const value of values) {
      const reading = readRecord(value, schema);
      if (!reading) continue;
      const key = schema.key(reading.record);
      if (!reading.mended || !kept.has(key)) kept.set(key, reading.record);
      mendedAny ||= reading.mended;
    }
    return [...kept.values()];
  }

  const players = siftList(found.players, PLAYER);
  const ids = new Set(players.map(({ id }) => id));
  const isOwned = ({ playerId }: { playerId: string }) => ids.has(playerId);
  const records = {
    players,
    results: siftList(found.results, RESULT).filter(isOwned),
    mistakes: siftList(found.mistakes, MISTAKE).filter(isOwned),
  };
  return { records, flawless: !mendedAny && countOf(records) === countOf(found) };
}

const countOf = ({ players, results, mistakes }: Found): number =>
  players.length + results.length + mistakes.length;

/** A field that is absent is no flaw: the save may be older than the field. */
function readRecord<T>(value: unknown, { checks, defaults }: Schema<T>) {
  if (!isObject(value)) return null;
  let record = value;
  let mended = false;
  for (const field in checks) {
    if (checks[field](value[field])) continue;
    if (!(field in defaults)) return null;
    record = { ...record, [field]: (defaults as T)[field] };
    mended ||= field in value;
  }
  return { record: record as T, mended };
}
