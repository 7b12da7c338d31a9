import { createContext, use, useMemo, useSyncExternalStore } from 'react';
import type { GameResult, Player } from '@/types/records';
import { ownedBy, type SaveState, type SaveStore } from './saveStore';

export const SaveContext = createContext<SaveStore | null>(null);

export function useSaveStore(): SaveStore {
  const store = use(SaveContext);
  if (!store) throw new Error('No save is provided');
  return store;
}

/** Renders again only when the selected value changes, so `select` must not build a new one. */
export function useSave<T>(select: (state: SaveState) => T): T {
  const store = useSaveStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

export const usePlayer = (id: string | undefined): Player | undefined =>
  useSave(({ players }) => players.find((player) => player.id === id));

export function useResults(playerId: string): GameResult[] {
  const results = useSave((state) => state.results);
  return useMemo(() => ownedBy(results, playerId), [results, playerId]);
}
