import type { Records } from '@/types/records';
import { formatSave, parseSave, type WholeCopy } from './format';
import { openKeptAside } from './keptAside';
import { tryTo, type Medium } from './medium';
import { recover, type Copy, type Reading, type Repair } from './recovery';
import { openSnapshots } from './snapshots';

const MAIN = 'subtraction-save';
const SPARE = 'subtraction-spare';

/**
 * The save as several copies. A whole main copy is the save, and the others are read only when it
 * is not whole. One rule holds throughout: a copy is written over only once another holds all its
 * records. Until then it is moved, which writes nothing.
 */
export function openCopies(medium: Medium) {
  const snapshots = openSnapshots(medium);
  const keptAside = openKeptAside(medium);
  /** The save as it was last read whole or written. */
  let remembered: WholeCopy | undefined;

  function inspect(name: string): Copy {
    let text;
    try {
      text = medium.read(name);
    } catch {
      return { kind: 'unreadable' };
    }
    if (text === null) return { kind: 'missing' };
    // Another tab can write at any time, so the text is always read, but parsed only when it is new.
    return text === remembered?.text ? remembered : parseSave(text);
  }

  function inspectSnapshots(): Copy[] {
    try {
      return snapshots.namesOldestFirst().map(inspect);
    } catch {
      return [{ kind: 'unreadable' }];
    }
  }

  function read(): Reading {
    const main = inspect(MAIN);
    if (main.kind === 'whole') {
      remembered = main;
      return { records: main.records };
    }
    const spare = inspect(SPARE);
    // No fault removes a copy from a browser. Whoever cleared the site's data meant it.
    if (medium.atomic && main.kind === 'missing' && spare.kind === 'missing')
      remembered = undefined;
    const current = spare.kind === 'whole' ? spare : remembered;
    return recover({ main, spare, current, snapshots: current ? [] : inspectSnapshots() });
  }

  /** The spare is dealt with first, so it never holds a record that the main copy has dropped. */
  function writeMainAndSpare(text: string, { removing = false, spareNeeded = false }) {
    if (medium.atomic) {
      // The main copy needs no cover here, and gets first call on the little room there is.
      if (!spareNeeded) medium.remove(SPARE);
      keptAside.givingWayTo(() => medium.write(MAIN, text));
      if (!tryTo(() => medium.write(SPARE, text))) medium.remove(SPARE);
    } else {
      const mainNeeded = !removing && snapshots.areLacking() && medium.has(MAIN);
      if (spareNeeded) snapshots.adoptAsNewest(SPARE);
      medium.write(SPARE, text);
      if (mainNeeded) snapshots.adoptAsOldest(MAIN);
      medium.write(MAIN, text);
    }
  }

  /**
   * Throws only if these records are not what the next start would load. With `removing`, nothing
   * else is left in any copy.
   */
  function write(records: Records, { removing = false }) {
    const text = formatSave(records);
    if (removing) {
      keptAside.erase();
      snapshots.erase();
    }
    try {
      writeMainAndSpare(text, { removing });
    } catch (error) {
      const left = read();
      if (left.blocked || formatSave(left.records) !== text) throw error;
    }
    remembered = { kind: 'whole', text, records };
    snapshots.update(text);
  }

  /** Makes the main copy whole again, or throws. */
  function restore(records: Records, { unrecovered, needed }: Repair) {
    const text = formatSave(records);
    unrecovered.forEach(keptAside.keep);
    if (needed === 'spare') {
      medium.remove(MAIN);
      medium.rename(SPARE, MAIN);
    }
    writeMainAndSpare(text, { spareNeeded: needed === 'both' });
    remembered = { kind: 'whole', text, records };
  }

  /** Brings the other copies in line with a whole main copy, as far as there is room. */
  function mendOthers() {
    if (!remembered) return;
    const { text } = remembered;
    snapshots.lookAfresh();
    tryTo(() => {
      if (medium.read(SPARE) !== text) medium.write(SPARE, text);
      if (snapshots.areLacking()) {
        snapshots.adoptAsOldest(MAIN);
        medium.write(MAIN, text);
      }
      snapshots.mend(text);
    });
  }

  return { read, write, restore, mendOthers };
}
