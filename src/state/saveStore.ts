import type { Diagnostics } from '@/services/diagnostics/events';
import { forbidsWriting, NO_RECORDS, type Storage, type Trouble } from '@/services/storage';
import type { GameResult, MistakeEntry, Player, Records } from '@/types/records';

export type Fault = Trouble | 'write-retried' | 'write-failed';

export interface SaveState extends Records {
  /** Why nothing can be saved at present, if that is so. */
  blocked: 'newer' | 'unreadable' | null;
  /** Whether a damaged save was found, now or earlier, and has not been erased. */
  damaged: boolean;
  /** The worst that has happened to a write since the app started. */
  writeFault: 'write-retried' | 'write-failed' | null;
  /** Rises with every fault, so that each can be signalled. */
  faultCount: number;
  /** The player last picked. */
  activePlayerId: string | null;
}

export type SaveStore = ReturnType<typeof openSaveStore>;

export const ownedBy = <T extends { playerId: string }>(records: readonly T[], id: string): T[] =>
  records.filter(({ playerId }) => playerId === id);

/** The loaded save, and the one place that writes it. It only ever shows what storage holds. */
export function openSaveStore(storage: Storage, diagnostics: Diagnostics) {
  const listeners = new Set<() => void>();
  let state: SaveState = {
    ...NO_RECORDS,
    blocked: null,
    damaged: false,
    writeFault: null,
    faultCount: 0,
    activePlayerId: null,
  };

  function update(changes: Partial<SaveState>) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function signal(reason: Fault) {
    update({ faultCount: state.faultCount + 1 });
    diagnostics.report('storage', { reason });
  }

  // A trouble that lasts is met at every read, and signalled only at the first.
  let lasting: Trouble | null = null;

  function reload() {
    const { trouble, keptAside, ...records } = storage.loadAll();
    if (trouble && trouble !== lasting) signal(trouble);
    const repaired = trouble === 'damaged' && keptAside;
    lasting = repaired ? null : trouble;
    // A read that fails in the middle of a lesson must not empty the screen.
    const keepShown = trouble === 'unreadable' && state.players.length > 0;
    update({
      ...(keepShown ? {} : records),
      blocked: forbidsWriting(trouble) ? trouble : null,
      damaged: keptAside || trouble === 'damaged',
    });
  }

  /**
   * Makes a change, with one retry, and says whether it was saved. `plan` sees the save as it is
   * now, whatever another tab has done. It runs once, so the retry counts nothing twice.
   */
  function commit(plan: (records: Records) => () => Records): boolean {
    let write: (() => Records) | undefined;
    function attempt() {
      reload();
      if (state.blocked) return false;
      write ??= plan(state);
      try {
        update(write());
        return true;
      } catch {
        return false;
      }
    }

    if (attempt()) return true;
    const saved = attempt();
    if (!saved) reload();
    const fault = saved ? 'write-retried' : 'write-failed';
    if (state.writeFault !== 'write-failed') update({ writeFault: fault });
    signal(fault);
    return saved;
  }

  reload();

  return {
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Follows changes made in other tabs. Returns how to stop. */
    watch: () => storage.watch?.(reload),
    pickPlayer: (id: string) => update({ activePlayerId: id }),

    addPlayer: (player: Player) => commit(() => () => storage.savePlayer(player)),
    /** Stores nothing if another tab has deleted the player. That is no failure. */
    updatePlayer: (player: Player) =>
      commit((records) => {
        const exists = records.players.some(({ id }) => id === player.id);
        return () => (exists ? storage.savePlayer(player) : records);
      }),
    deletePlayer: (id: string) => commit(() => () => storage.deletePlayer(id)),
    resetScores: (id: string) => commit(() => () => storage.resetScores(id)),

    /** Stores nothing if `next` gives nothing. */
    saveResult: (id: string, next: (results: GameResult[]) => GameResult | undefined) =>
      commit((records) => {
        const result = next(ownedBy(records.results, id));
        return () => (result ? storage.saveResult(result) : records);
      }),

    saveMistake: (id: string, next: (mistakes: MistakeEntry[]) => MistakeEntry) =>
      commit(({ mistakes }) => {
        const entry = next(ownedBy(mistakes, id));
        return () => storage.upsertMistake(entry);
      }),

    eraseDamaged() {
      if (commit(() => storage.eraseDamaged)) reload();
    },
  };
}
