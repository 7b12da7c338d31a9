import { tryTo, type Medium } from './medium';

/** Three, so that one is at rest even when a change of the clock brings a turn forward. */
const NAMES = ['subtraction-snapshot-1', 'subtraction-snapshot-2', 'subtraction-snapshot-3'];

const TURN_MS = 4 * 60_000;

/** `turn` gives the order, which `takenAt` does not once the clock has been set back. */
interface Stamp {
  turn: number;
  takenAt: number;
}

type Stamps = Map<string, Stamp | undefined>;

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
  /** Each complete snapshot's stamp, once read. No one else writes a phone's files. */
  let known: Stamps | undefined;

  function readStamps(): Stamps {
    return new Map(names.map((name) => [name, stampOf(medium.read(name))]));
  }

  /** Those that are missing or incomplete come before the oldest. */
  function oldestFirst(stamps: Stamps) {
    const turnOf = (name: string) => stamps.get(name)?.turn ?? -1;
    return [...names].sort((a, b) => turnOf(a) - turnOf(b));
  }

  function take(save: string, stamps: Stamps) {
    const complete = oldestFirst(stamps).filter((name) => stamps.get(name));
    const [oldest, ...newer] = complete;
    const newest = stamps.get(complete.at(-1) ?? '');
    const stamp = { turn: (newest?.turn ?? 0) + 1, takenAt: Date.now() };
    function write(name: string) {
      const written = tryTo(() => medium.write(name, stamped(save, stamp)));
      stamps.set(name, written ? stamp : undefined);
      return written;
    }

    let filledAny = false;
    for (const name of names) {
      if (!complete.includes(name) && write(name)) filledAny = true;
    }
    // On a disk too full for a second snapshot, the only one stays at rest.
    if (!filledAny && oldest && newer.length > 0 && newest && isDue(newest)) write(oldest);
  }

  /** Writes every snapshot that is not complete, or else the oldest if its turn has come. */
  function update(save: string) {
    tryTo(() => take(save, (known ??= readStamps())));
  }

  return {
    update,

    /** Updates after a fresh look at the files. */
    mend(save: string) {
      known = undefined;
      update(save);
    },

    /** Makes a first snapshot of a copy that is at rest already, as one written now would not be. */
    adopt(name: string) {
      const [first] = names;
      if (first && !names.some(medium.has)) medium.rename(name, first);
    },

    oldestFirst: () => oldestFirst(readStamps()),

    erase() {
      known = undefined;
      for (const name of names) medium.remove(name);
    },
  };
}
