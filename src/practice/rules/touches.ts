// Which touches of the pad are meant as an answer. A stray answer leaves a lasting mistake, and an
// ignored tap costs one more tap, so a touch in doubt is ignored. Times are in milliseconds.
import { DOUBLE_TAP_MS, STREAK_GAP_MS } from '@/types/taps';

/** A finger that stays down for longer is resting. */
export const REST_MS = 1500;

interface Streak {
  lastAt: number;
  /** It began before the task on screen appeared, so it cannot be about that task. */
  leftOver: boolean;
  /** Its last press came while the pad was shut. */
  early: boolean;
}

export interface Touches {
  /** The one key whose release would be an answer. */
  held: number | null;
  streaks: Readonly<Partial<Record<number, Streak>>>;
}

export interface Press {
  key: number;
  at: number;
  /** When this spot was tapped while it still held a tile, an arrow or Resume, if it was. */
  spotTappedAt?: number;
}

export const UNTOUCHED: Touches = { held: null, streaks: {} };

/** A press takes the place of any older one, even if it cannot count itself. */
export function afterPress(touches: Touches, press: Press, padOpen: boolean): Touches {
  const { key, at, spotTappedAt = -Infinity } = press;
  const streak = touches.streaks[key];
  const gap = at - (streak?.lastAt ?? -Infinity);
  const leftOver = (!!streak?.leftOver && gap < STREAK_GAP_MS) || at - spotTappedAt < STREAK_GAP_MS;
  const endsEarlyDoubleTap = streak?.early && gap <= DOUBLE_TAP_MS;
  return {
    held: padOpen && !leftOver && !endsEarlyDoubleTap ? key : null,
    streaks: { ...touches.streaks, [key]: { lastAt: at, leftOver, early: !padOpen } },
  };
}

/** The finger slid off its key, or has rested on it for too long. */
export const afterCancel = (touches: Touches, key: number): Touches =>
  touches.held === key ? { ...touches, held: null } : touches;

export function afterRelease(
  touches: Touches,
  key: number,
  at: number,
): { touches: Touches; meant: boolean } {
  const lifted = afterCancel(touches, key);
  const streak = touches.streaks[key];
  if (!streak || at - streak.lastAt > REST_MS) return { touches: lifted, meant: false };
  return {
    touches: { ...lifted, streaks: { ...touches.streaks, [key]: { ...streak, lastAt: at } } },
    meant: touches.held === key,
  };
}

/** A task has appeared, and nothing that was under way can be its answer. */
export function afterNewTask({ streaks }: Touches): Touches {
  const leftOvers = Object.entries(streaks).map(([key, streak]) => [
    key,
    { ...streak, leftOver: true },
  ]);
  return { held: null, streaks: Object.fromEntries(leftOvers) };
}
