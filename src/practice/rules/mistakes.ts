import type { MistakeEntry } from '@/types/records';

export type Mistake = Pick<MistakeEntry, 'playerId' | 'taskKey'>;

/** The task's entry in this player's mistake list after one more wrong answer. */
export function entryAfter(
  mistake: Mistake,
  mistakes: readonly MistakeEntry[],
  now: string,
): MistakeEntry {
  const before = mistakes.find((entry) => entry.taskKey === mistake.taskKey);
  return { ...mistake, wrongCount: (before?.wrongCount ?? 0) + 1, lastWrongAt: now };
}
