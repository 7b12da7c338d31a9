import type { GameId, GameResult } from '@/types/records';
import type { FinishedRun } from '@/types/run';
import { MOST_STARS } from '@/types/limits';
import { starsIn } from './results';
import { scoreOf, starsEarned } from './score';
import { gameAfter, hasTrophy, isGameOpen, offersNoHelp, STARS_TO_PASS } from './unlocking';

/** What a finished run came to. */
export interface Verdict {
  score: number;
  /** The stars that this run reached. */
  earned: number;
  /** What passing was worth: the next game if that was still shut, otherwise a star. */
  mark: 'unlocked' | 'locked' | 'star' | 'no-star';
  wonTrophy: boolean;
  offersThirdStar: boolean;
  /** The next game, if it is open. */
  next: GameId | undefined;
}

/** `results` are the player's as saved after the run, so nothing is unlocked unless it was saved. */
export function verdictOn(run: FinishedRun, results: readonly GameResult[]): Verdict {
  const score = scoreOf(run);
  const earned = starsEarned(score, run.helpMode);
  const following = gameAfter(run);
  const next = following && isGameOpen(results, following) ? following : undefined;
  const passedBefore = run.starsBefore >= STARS_TO_PASS;
  const lock = next ? 'unlocked' : 'locked';
  const star = earned >= STARS_TO_PASS ? 'star' : 'no-star';

  return {
    score,
    earned,
    mark: following && !passedBefore ? lock : star,
    wonTrophy: !passedBefore && hasTrophy(results, run.level),
    offersThirdStar:
      offersNoHelp(results, run) && Math.max(earned, starsIn(results, run)) < MOST_STARS,
    next,
  };
}
