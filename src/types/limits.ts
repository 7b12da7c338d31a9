// How far the course goes. The rules and the check of a saved record both read it here.
import type { TaskKey } from './records';

export const LAST_LEVEL = 8;

export const GAMES_PER_LEVEL = 9;

export const MOST_STARS = 3;

export const LARGEST_NUMBER = 10;

const NUMBERS = Array.from({ length: LARGEST_NUMBER }, (_, index) => index + 1);

/** The 45 subtractions within 1 to 10 that leave at least 1. */
export const TASK_KEYS: readonly TaskKey[] = NUMBERS.flatMap((a) =>
  NUMBERS.filter((b) => b < a).map((b): TaskKey => `${a}-${b}`),
);
