import type { Records } from '@/types/records';
import { formatSave, NO_RECORDS, type DamagedCopy, type WholeCopy } from './format';
import { isObject, MISTAKE, PLAYER, RESULT, type Schema } from './schema';
import { sift } from './sift';

export type Copy = WholeCopy | DamagedCopy | { kind: 'missing' | 'newer' | 'unreadable' };

/** Why nothing can be saved. Writing over a save that was not understood would destroy it. */
export type Block = 'newer' | 'unreadable';

/** How much a damaged save may have cost. */
export type Loss = 'none' | 'some' | 'all';

export interface Reading {
  records: Records;
  blocked?: Block;
  /** Set if the save was damaged. */
  loss?: Loss;
  /** Set if the main copy must be made whole before the next change. */
  repair?: Repair;
}

export interface Repair {
  /** The damaged texts of which some part is not among the records. */
  unrecovered: string[];
  /** Which of the main copy and the spare the records cannot do without. */
  needed: 'main' | 'spare' | 'both';
}

interface Copies {
  main: Copy;
  spare: Copy;
  /** A whole copy that is up to date, if there is one. */
  current: WholeCopy | undefined;
  /** The oldest first. */
  snapshots: Copy[];
}

/**
 * Makes the most of a save whose main copy is not whole. Each record comes from the newest copy
 * that has it. Nothing deleted comes back, since Delete and Reset reach the main copy last.
 */
export function recover({ main, spare, current, snapshots }: Copies): Reading {
  const copies = [...snapshots, ...(current ? [current] : []), spare, main];
  if (copies.every(({ kind }) => kind === 'missing')) return { records: NO_RECORDS };
  if (copies.some(({ kind }) => kind === 'newer')) return { records: NO_RECORDS, blocked: 'newer' };

  const records = merge(copies);
  if (copies.some(({ kind }) => kind === 'unreadable')) return { records, blocked: 'unreadable' };

  // Beside a current copy, only a record that it lacks can be lost. With none, any scrap may be.
  const isRecovered = current ? hasNoOtherRecordThan(records) : isStartOf(formatSave(records));
  const damaged = [main, spare].filter((copy) => copy.kind === 'damaged');
  const unrecovered = damaged.filter((copy) => !isRecovered(copy)).map(({ text }) => text);
  const reading = { records, repair: { unrecovered, needed: neededOf(main, spare, snapshots) } };

  if (current && damaged.length === 0) return reading;
  if (current && unrecovered.length === 0) return { ...reading, loss: 'none' };
  return { ...reading, loss: records.players.length > 0 ? 'some' : 'all' };
}

function merge(oldestFirst: Copy[]): Records {
  const found = oldestFirst.flatMap(foundIn);
  return sift({ players: found, results: found, mistakes: found }).records;
}

function neededOf(main: Copy, spare: Copy, snapshots: Copy[]): Repair['needed'] {
  const heldBy = (...copies: Copy[]) => inAnyOrder(merge([...snapshots, ...copies]));
  const all = heldBy(spare, main);
  if (heldBy(main) === all) return 'main';
  return heldBy(spare) === all ? 'spare' : 'both';
}

function inAnyOrder(records: Records): string {
  const texts = Object.values(records)
    .flat()
    .map((record) => JSON.stringify(record));
  return texts.sort().join();
}

function foundIn(copy: Copy): readonly unknown[] {
  if (copy.kind === 'whole') return Object.values(copy.records).flat();
  return copy.kind === 'damaged' ? copy.found : [];
}

function hasNoOtherRecordThan({ players, results, mistakes }: Records) {
  const tests = [isAmong(players, PLAYER), isAmong(results, RESULT), isAmong(mistakes, MISTAKE)];
  return ({ found }: DamagedCopy) => found.every((value) => tests.some((test) => test(value)));
}

function isAmong<T>(records: readonly T[], { key }: Schema<T>) {
  const keys = new Set(records.map(key));
  return (value: unknown) => isObject(value) && keys.has(key(value as T));
}

/** A power cut leaves zeros where the text had not reached the disk. */
const isStartOf =
  (whole: string) =>
  ({ text }: DamagedCopy) =>
    whole.startsWith(text.replace(/\0+/g, ''));
