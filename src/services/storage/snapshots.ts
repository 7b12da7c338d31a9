import { tryTo, type Medium } from './medium';

/** Three, so that one is at rest even when a change of the clock brings a turn forward. */
const NAMES = ['subtraction-snapshot-1', 'subtraction-snapshot-2', 'subtraction-snapshot-3'];

const TURN_MS = 4 * 60_000;

/** `turn` gives the order, which `takenAt` does not once the clock has been set back. */
interface Stamp {
  turn: number;
  takenAt: number;
}

/** A snapshot that is missing or incomplete has no stamp. */
interface Slot {
  name: string;
  stamp: Stamp | undefined;
}

const oldestFirst = (a: Slot, b: Slot) => (a.stamp?.turn ?? -1) - (b.stamp?.turn ?? -1);

/** The stamp ends the text, so a snapshot is seen to be complete without parsing all of it. */
const stamped = (save: string, { turn, takenAt }: Stamp) =>
  `${save.trimEnd().slice(0, -1)},"turn":${turn},"takenAt":${takenAt}}`;

function stampOf(text: string | null): Stamp | undefined {
  if (text === null || text.includes('\0')) return undefined;
  // An adopted spare has no stamp, and counts as the oldest.
  if (text.endsWith(']}')) return { turn: 0, takenAt: 0 };
  const [, turn, takenAt] = /"turn":(\d+),"takenAt":(-?\d+)}$/.exec(text.slice(-64)) ?? [];
  return turn ? { turn: Number(turn), takenAt: Number(takenAt) } : undefined;
}

function isDue({ takenAt }: Stamp) {
  const age = Date.now() - takenAt;
  return age < 0 || age >= TURN_MS;
}

/**
 * Copies that are written in turn, minutes apart. Nothing can flush a phone's file to the disk, so
 * only one that has been left alone is sure to outlast a power cut. An atomic medium needs none.
 */
export function openSnapshots(medium: Medium) {
  const names = medium.atomic ? [] : NAMES;
  /** Once read, they stay true: no one else writes a phone's files. */
  let known: Slot[] | undefined;

  const readSlots = (): Slot[] =>
    names.map((name) => ({ name, stamp: stampOf(medium.read(name)) }));

  function writeNext(slots: Slot[], save: string) {
    slots.sort(oldestFirst);
    const newest = slots.at(-1)?.stamp;
    const candidates = slots.filter(({ stamp }) => !stamp);
    const complete = slots.filter(({ stamp }) => stamp);
    // On a disk too full for a second snapshot, the only one stays at rest.
    if (newest && isDue(newest) && complete.length > 1) candidates.push(...complete.slice(0, 1));

    const stamp = { turn: (newest?.turn ?? 0) + 1, takenAt: Date.now() };
    for (const slot of candidates) {
      const written = tryTo(() => medium.write(slot.name, stamped(save, stamp)));
      slot.stamp = written ? stamp : undefined;
      if (written) return;
    }
  }

  /** Writes one snapshot at most: an incomplete one, or else the oldest if its turn has come. */
  function update(save: string) {
    tryTo(() => writeNext((known ??= readSlots()), save));
  }

  return {
    update,

    /** Looks at the files afresh, and makes them all complete. */
    mend(save: string) {
      known = undefined;
      names.forEach(() => update(save));
    },

    /** Makes a first snapshot of a copy that is at rest already, as one written now would not be. */
    adopt(name: string) {
      const [first] = names;
      if (first && !names.some(medium.has)) medium.rename(name, first);
    },

    namesOldestFirst: () =>
      readSlots()
        .sort(oldestFirst)
        .map(({ name }) => name),

    erase() {
      known = undefined;
      for (const name of names) medium.remove(name);
    },
  };
}
