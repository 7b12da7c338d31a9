import type { GameId, GameResult } from '@/types/records';
import type { RunState } from './queue';
import { scoreOf, starsEarned } from './score';

const resultIn = (results: readonly GameResult[], { level, game }: GameId) =>
  results.find((result) => result.level === level && result.game === game);

export const starsIn = (results: readonly GameResult[], game: GameId): number =>
  resultIn(results, game)?.stars ?? 0;

/** The game's record after a finished run, given this player's results. No best ever falls. */
export function resultAfter(
  run: RunState,
  results: readonly GameResult[],
  now: string,
): GameResult {
  const before = resultIn(results, run);
  const score = scoreOf(run);
  const noHelpBefore = before?.bestNoHelpScore ?? null;
  const seen = { ...before?.seen };
  for (const task of run.tasks) seen[task] = (seen[task] ?? 0) + 1;

  return {
    playerId: run.playerId,
    level: run.level,
    game: run.game,
    stars: Math.max(before?.stars ?? 0, starsEarned(score, run.helpMode)),
    bestScore: Math.max(before?.bestScore ?? 0, score),
    bestNoHelpScore: run.helpMode ? noHelpBefore : Math.max(noHelpBefore ?? 0, score),
    attempts: (before?.attempts ?? 0) + 1,
    lastPlayedAt: now,
    seen,
  };
}
