import type { GameResult, MistakeEntry, Player, Records } from '@/types/records';
import { forbidsWriting, keepCopies, type Trouble } from './copies';
import type { Medium } from './medium';
import { MISTAKE, PLAYER, RESULT, type Schema } from './schema';

export { forbidsWriting, type Trouble };
export { NO_RECORDS } from './format';

export interface Loaded extends Records {
  /** What is wrong with the save, as of this read. */
  trouble: Trouble | null;
  /** Whether the device holds the text of a damaged save. */
  keptAside: boolean;
}

export type Storage = ReturnType<typeof openStorage>;

/**
 * Each change reads the save, edits it and writes it back in one synchronous step, so changes
 * cannot overlap and a stale tab cannot undo a newer one. It returns the records as saved, or
 * throws. Records are put whole, never added to, so a change is safe to repeat.
 */
export function openStorage(medium: Medium) {
  const copies = keepCopies(medium);

  function loadAll(): Loaded {
    const { records, trouble, repair } = copies.read();
    let keptAside = false;
    try {
      if (repair) copies.restore(records, repair);
      keptAside = copies.hasAside();
    } catch {
      // The records were read and can be shown. The next change tries again, and throws.
    }
    return { ...records, trouble, keptAside };
  }

  function readToWrite() {
    const reading = copies.read();
    if (forbidsWriting(reading.trouble)) throw new Error(`The save is ${reading.trouble}`);
    return reading;
  }

  function change(edit: (records: Records) => Partial<Records>): Records {
    const { records, repair } = readToWrite();
    if (repair) copies.restore(records, repair);
    const edited = { ...records, ...edit(records) };
    copies.write(edited);
    return edited;
  }

  return {
    loadAll,

    savePlayer: (player: Player) =>
      change(({ players }) => ({ players: put(players, player, PLAYER) })),

    deletePlayer: (playerId: string) =>
      change((records) => ({
        ...withoutScores(records, playerId),
        players: records.players.filter(({ id }) => id !== playerId),
      })),

    saveResult: (result: GameResult) =>
      change(({ players, results }) =>
        owns(players, result) ? { results: put(results, result, RESULT) } : {},
      ),

    upsertMistake: (entry: MistakeEntry) =>
      change(({ players, mistakes }) =>
        owns(players, entry) ? { mistakes: put(mistakes, entry, MISTAKE) } : {},
      ),

    resetScores: (playerId: string) => change((records) => withoutScores(records, playerId)),

    /** A damaged text may name a deleted child, or fill the disk, so an adult can erase it. */
    eraseDamaged(): Records {
      const { records, repair } = readToWrite();
      copies.eraseAside();
      if (repair) copies.restore(records, { ...repair, keepAside: [] });
      return records;
    },

    watch: medium.watch,
  };
}

/** False for a run that ends after its player was deleted in another tab. */
const owns = (players: readonly Player[], { playerId }: { playerId: string }) =>
  players.some(({ id }) => id === playerId);

function put<T>(list: readonly T[], record: T, { key }: Schema<T>): T[] {
  const wanted = key(record);
  const index = list.findIndex((other) => key(other) === wanted);
  return index < 0 ? [...list, record] : list.map((other, at) => (at === index ? record : other));
}

const withoutScores = ({ results, mistakes }: Records, id: string) => ({
  results: results.filter(({ playerId }) => playerId !== id),
  mistakes: mistakes.filter(({ playerId }) => playerId !== id),
});
