import type { Diagnostics } from '@/services/diagnostics/events';
import { NO_RECORDS, type Block, type Loss, type Storage } from '@/services/storage';
import type { GameResult, MistakeEntry, Player, Records } from '@/types/records';

export type WriteFault = 'write-retried' | 'write-failed';

export interface SaveState extends Records {
  /** Why nothing can be saved at present, if that is so. */
  blocked: Block | null;
  /** The worst that damage to the save has cost since the app started. */
  loss: Loss | null;
  /** The worst that has happened to a write since the app started. */
  writeFault: WriteFault | null;
  /** Rises with every fault, so that each can be signalled. */
  faultCount: number;
  /** The player last picked. */
  activePlayerId: string | null;
}

export type PlayerEdits = Partial<Omit<Player, 'id' | 'createdAt'>>;

export type SaveStore = ReturnType<typeof openSaveStore>;

export const ownedBy = <T extends { playerId: string }>(records: readonly T[], id: string): T[] =>
  records.filter(({ playerId }) => playerId === id);

/** The loaded save, and the one place that writes it. A change shows only once it is saved. */
export function openSaveStore(storage: Storage, diagnostics: Diagnostics) {
  const listeners = new Set<() => void>();
  let state: SaveState = {
    ...NO_RECORDS,
    blocked: null,
    loss: null,
    writeFault: null,
    faultCount: 0,
    activePlayerId: null,
  };

  function update(changes: Partial<SaveState>) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function signal(fault: Block | WriteFault | 'damaged') {
    update({ faultCount: state.faultCount + 1 });
    diagnostics.report('storage', { reason: fault });
  }

  function reload() {
    const { loss, ...loaded } = storage.loadAll();
    const newBlock = loaded.blocked !== state.blocked && loaded.blocked;
    update({ ...loaded, loss: worst(['all', 'some', 'none'], loss, state.loss) });
    if (newBlock) signal(newBlock);
    if (loss) signal('damaged');
  }

  /**
   * Makes a change, with one retry, and answers false if it failed. `plan` sees the save as it is
   * now, whatever another tab has done, and gives what to `write`, or nothing if there is nothing
   * to store. It runs once, so the retry counts nothing twice.
   */
  function commit<T>(plan: (saved: Records) => T | undefined, write: (planned: T) => Records) {
    let planned: T | undefined;
    function attempt(): boolean {
      if (planned === undefined) {
        reload();
        if (state.blocked) return false;
        planned = plan(state);
      }
      try {
        if (planned !== undefined) update(write(planned));
        return true;
      } catch {
        return false;
      }
    }

    if (attempt()) return true;
    const saved = attempt();
    reload();
    const fault = saved ? 'write-retried' : 'write-failed';
    update({ writeFault: worst(['write-failed', 'write-retried'], fault, state.writeFault) });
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

    addPlayer: (player: Player) => commit(() => player, storage.savePlayer),
    /** Stores nothing if another tab has deleted the player. That is no failure. */
    updatePlayer: (id: string, edits: PlayerEdits) =>
      commit(({ players }) => {
        const player = players.find((other) => other.id === id);
        return player && { ...player, ...edits };
      }, storage.savePlayer),
    deletePlayer: (id: string) => commit(() => id, storage.deletePlayer),
    resetScores: (id: string) => commit(() => id, storage.resetScores),

    /** Stores nothing if `next` gives nothing. */
    saveResult: (id: string, next: (results: GameResult[]) => GameResult | undefined) =>
      commit(({ results }) => next(ownedBy(results, id)), storage.saveResult),
    saveMistake: (id: string, next: (mistakes: MistakeEntry[]) => MistakeEntry) =>
      commit(({ mistakes }) => next(ownedBy(mistakes, id)), storage.upsertMistake),
  };
}

const worst = <const T>(worstFirst: T[], ...values: (T | null)[]): T | null =>
  worstFirst.find((value) => values.includes(value)) ?? null;
