import { tryTo, type Medium } from './medium';

/** Three, so that one is at rest even when a change of the clock brings a turn forward. */
const NAMES = ['subtraction-snapshot-1', 'subtraction-snapshot-2', 'subtraction-snapshot-3'];

/** Copies that were moved here instead of being written over. They stay until the next turn. */
const OLD_MAIN = 'subtraction-old-save';
const OLD_SPARE = 'subtraction-old-spare';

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
  const adopted = medium.atomic ? [] : [OLD_MAIN, OLD_SPARE];
  /** Once read, they stay true: no one else writes a phone's files. */
  let known: Slot[] | undefined;

  const readSlots = (): Slot[] =>
    names.map((name) => ({ name, stamp: stampOf(medium.read(name)) }));

  const knownSlots = () => (known ??= readSlots());

  function writeNext(save: string) {
    const slots = knownSlots().sort(oldestFirst);
    const newest = slots.at(-1)?.stamp;
    const candidates = slots.filter(({ stamp }) => !stamp);
    const complete = slots.filter(({ stamp }) => stamp);
    if (newest && isDue(newest)) {
      adopted.forEach(medium.remove);
      // On a disk too full for a second snapshot, the only one stays at rest.
      if (complete.length > 1) candidates.push(...complete.slice(0, 1));
    }

    const stamp = { turn: (newest?.turn ?? 0) + 1, takenAt: Date.now() };
    for (const slot of candidates) {
      const written = tryTo(() => medium.write(slot.name, stamped(save, stamp)));
      slot.stamp = written ? stamp : undefined;
      if (written) return;
    }
  }

  /** Writes one snapshot at most: an incomplete one, or else the oldest if its turn has come. */
  function update(save: string) {
    tryTo(() => writeNext(save));
  }

  return {
    update,

    lookAfresh() {
      known = undefined;
    },

    /** Makes them all complete. */
    mend: (save: string) => names.forEach(() => update(save)),

    /** Whether a power cut would find nothing here to fall back on. */
    areLacking: () =>
      !medium.atomic && !knownSlots().some(({ stamp }) => stamp) && !medium.has(OLD_MAIN),

    /** The main copy may be at rest already, as a snapshot written now would not be. */
    adoptAsOldest: (main: string) => medium.rename(main, OLD_MAIN),

    /** Frees the spare's name, while its records still count over those of any snapshot. */
    adoptAsNewest(spare: string) {
      medium.remove(OLD_SPARE);
      medium.rename(spare, OLD_SPARE);
    },

    namesOldestFirst() {
      const slots = readSlots().sort(oldestFirst);
      return medium.atomic ? [] : [OLD_MAIN, ...slots.map(({ name }) => name), OLD_SPARE];
    },

    erase() {
      known = undefined;
      [...adopted, ...names].forEach(medium.remove);
    },
  };
}
