import type { Records } from '@/types/records';
import { formatSave, NO_RECORDS, parseSave, salvage, type Parsed } from './format';
import type { Medium } from './medium';

const MAIN = 'subtraction-save';
const SPARE = 'subtraction-spare';
const asideName = (slot: number) => `subtraction-damaged-${slot}`;

export type Trouble = 'damaged' | 'newer' | 'unreadable';

export interface Reading {
  records: Records;
  trouble: Trouble | null;
  /** Set when the main copy is not whole: what must be done before the next write. */
  repair?: { keepAside: string[]; spareIsBetter: boolean };
}

type Copy = Parsed | { kind: 'missing' | 'unreadable' };

/** Writing over a save that could not be understood would destroy it. */
export const forbidsWriting = (trouble: Trouble | null): trouble is 'newer' | 'unreadable' =>
  trouble === 'newer' || trouble === 'unreadable';

const salvageFrom = (...copies: Copy[]) =>
  salvage(copies.flatMap((copy) => ('lists' in copy ? [copy.lists] : [])));

const recordsIn = (copy: Copy) => Object.values(salvageFrom(copy)).flat().length;

/**
 * Keeps the save twice, as a main copy and a spare. No write is atomic on a phone, so one rule
 * holds throughout: a copy is written only while the other holds everything.
 */
export function keepCopies(medium: Medium) {
  // Another tab can write at any time, so the text is always read, but parsed only when it is new.
  let known: { text: string; copy: Copy } | undefined;

  function inspect(name: string): Copy {
    let text;
    try {
      text = medium.read(name);
    } catch {
      return { kind: 'unreadable' };
    }
    if (text === null) return { kind: 'missing' };
    if (text !== known?.text) known = { text, copy: parseSave(text) };
    return known.copy;
  }

  function read(): Reading {
    const main = inspect(MAIN);
    if (main.kind === 'whole') return { records: main.lists, trouble: null };

    const spare = inspect(SPARE);
    const both = [main, spare];
    if (both.every(({ kind }) => kind === 'missing')) return { records: NO_RECORDS, trouble: null };
    if (both.some(({ kind }) => kind === 'newer')) return { records: NO_RECORDS, trouble: 'newer' };

    const records = salvageFrom(main, spare);
    if (both.some(({ kind }) => kind === 'unreadable')) return { records, trouble: 'unreadable' };

    const keepAside = both.flatMap((copy) => (copy.kind === 'damaged' ? [copy.text] : []));
    const spareIsBetter = spare.kind === 'whole' || recordsIn(spare) > recordsIn(main);
    const repair = { keepAside, spareIsBetter };
    return { records, trouble: keepAside.length > 0 ? 'damaged' : null, repair };
  }

  function writeSpare(text: string) {
    if (text.length <= medium.spareLimit) medium.write(SPARE, text);
    else medium.remove(SPARE);
  }

  /** The spare goes first, so it never holds a record that the main copy has dropped. */
  function write(records: Records) {
    const text = formatSave(records);
    writeSpare(text);
    medium.write(MAIN, text);
    known = { text, copy: { kind: 'whole', lists: records } };
  }

  /**
   * Makes the main copy whole again, after setting aside each text that it names. The better copy
   * is not touched until the other is whole.
   */
  function restore(records: Records, repair: NonNullable<Reading['repair']>) {
    for (const text of repair.keepAside) {
      const names = asideNames();
      const kept = names.some((name) => medium.read(name) === text);
      if (!kept) medium.write(asideName(names.length + 1), text);
    }
    if (repair.spareIsBetter) medium.write(MAIN, formatSave(records));
    else write(records);
  }

  function asideNames(): string[] {
    const names = [];
    while (medium.has(asideName(names.length + 1))) names.push(asideName(names.length + 1));
    return names;
  }

  /** Last first, so that a kill leaves no gap in the numbering. */
  const eraseAside = () => asideNames().reverse().forEach(medium.remove);

  return { read, write, restore, eraseAside, hasAside: () => medium.has(asideName(1)) };
}
