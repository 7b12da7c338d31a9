import type { GameResult, MistakeEntry, Player, Records } from '@/types/records';
import { openCopies } from './copies';
import { tryTo, type Medium } from './medium';
import type { Block, Loss } from './recovery';
import { MISTAKE, PLAYER, RESULT, type Schema } from './schema';

export type { Block, Loss };
export { NO_RECORDS } from './format';

export interface Loaded extends Records {
  blocked: Block | null;
  /** Set by the one load that first meets a damaged save. */
  loss: Loss | null;
}

export type Storage = ReturnType<typeof openStorage>;

type Edit = (records: Records) => Partial<Records>;

/**
 * Each change reads the save, edits it and writes it back in one synchronous step, so changes
 * cannot overlap and a stale tab cannot undo a newer one. It returns the records as saved, or
 * throws. Records are put whole, never added to, so a change is safe to repeat.
 */
export function openStorage(medium: Medium) {
  const copies = openCopies(medium);
  /** Whether the other copies may be out of step: at a start, and after a repair or a failure. */
  let mendingDue = true;
  /** Damage that is not repaired is met at every load, and told only at the first. */
  let lossTold = false;

  function loadAll(): Loaded {
    const { records, blocked = null, loss = null, repair } = copies.read();
    // With nothing recovered the damage stays, so that every start tells why the class is gone.
    // If the repair fails, the records can still be shown. Either way the next change repairs.
    const whole =
      !blocked && loss !== 'all' && (!repair || tryTo(() => copies.restore(records, repair)));
    if (whole && (mendingDue || repair)) {
      copies.mendOthers();
      mendingDue = false;
    }
    const loaded = { ...records, blocked, loss: lossTold ? null : loss };
    lossTold = !whole && (lossTold || loss !== null);
    return loaded;
  }

  function change(edit: Edit, { removing = false } = {}): Records {
    const { records, blocked, repair } = copies.read();
    if (blocked) throw new Error(`The save is ${blocked}`);
    const edited = { ...records, ...edit(records) };
    try {
      // A phone must be able to do without its snapshots before a removal erases them. A browser
      // has none, and may have room only for the edited save.
      if (repair) copies.restore(medium.atomic ? edited : records, repair);
      copies.write(edited, { removing });
    } catch (error) {
      mendingDue = true;
      throw error;
    }
    return edited;
  }

  /** What an adult removes must be left in no copy. */
  const removal = (edit: Edit) => change(edit, { removing: true });

  return {
    loadAll,

    savePlayer(player: Player) {
      const saved = change(({ players }) => ({ players: put(players, player, PLAYER) }));
      medium.askToLast?.();
      return saved;
    },

    deletePlayer: (playerId: string) =>
      removal((records) => ({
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

    resetScores: (playerId: string) => removal((records) => withoutScores(records, playerId)),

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
