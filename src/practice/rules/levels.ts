import { GAMES_PER_LEVEL } from '@/types/limits';
import type { TaskKey } from '@/types/records';
import { span, TASKS } from './tasks';

export interface Level {
  index: number;
  code: 'BEGINNER' | 'STARTER' | 'EASY' | 'MEDIUM' | 'ADVANCED' | 'HARD' | 'CHAMPION' | 'INSANE';
  taskPool: readonly TaskKey[];
  /** The part of each game that is drawn from the mistake list. */
  mistakeShare: 0 | 0.3 | 0.5;
}

const minuends = (first: number, last = first): TaskKey[] =>
  TASKS.filter(({ minuend }) => minuend >= first && minuend <= last).map(({ key }) => key);

export const LEVELS: readonly Level[] = [
  { index: 1, code: 'BEGINNER', taskPool: minuends(2, 4), mistakeShare: 0 },
  { index: 2, code: 'STARTER', taskPool: minuends(5), mistakeShare: 0 },
  { index: 3, code: 'EASY', taskPool: minuends(6), mistakeShare: 0 },
  { index: 4, code: 'MEDIUM', taskPool: minuends(7), mistakeShare: 0 },
  { index: 5, code: 'ADVANCED', taskPool: minuends(8), mistakeShare: 0 },
  { index: 6, code: 'HARD', taskPool: minuends(9, 10), mistakeShare: 0 },
  { index: 7, code: 'CHAMPION', taskPool: minuends(2, 10), mistakeShare: 0.3 },
  { index: 8, code: 'INSANE', taskPool: minuends(2, 10), mistakeShare: 0.5 },
];

export const GAME_NUMBERS: readonly number[] = span(1, GAMES_PER_LEVEL);

export function levelAt(index: number): Level {
  const level = LEVELS[index - 1];
  if (!level) throw new RangeError(`No level ${index}`);
  return level;
}
