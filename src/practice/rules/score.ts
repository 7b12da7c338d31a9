import { MOST_STARS } from '@/types/limits';
import type { RunState } from './queue';
import { span } from './tasks';

export const PASS_SCORE = 80;

/** Only the first appearance of each task counts. */
export const scoreOf = (run: Pick<RunState, 'firstTryCorrect' | 'firstTryTotal'>): number =>
  Math.round((100 * run.firstTryCorrect) / run.firstTryTotal);

export function starsEarned(score: number, helpMode: boolean): number {
  if (score < PASS_SCORE) return 1;
  return helpMode ? 2 : MOST_STARS;
}

/** How many first tries may be wrong in a run that still passes. */
export const missesAllowed = (tasks: number): number =>
  span(1, tasks).filter(
    (misses) => scoreOf({ firstTryCorrect: tasks - misses, firstTryTotal: tasks }) >= PASS_SCORE,
  ).length;
