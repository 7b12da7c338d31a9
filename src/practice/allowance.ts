import { LEVELS, missesAllowed } from './rules';

const inWords = (misses: number) =>
  `${misses === 0 ? 'no' : misses} ${misses > 1 ? 'misses' : 'miss'}`;

/** Tells an adult how many misses still pass. A level with few tasks has shorter games. */
export function allowanceNote(tasksPerGame: number): string {
  const usual = missesAllowed(tasksPerGame);
  const exceptions = [];
  for (let misses = usual - 1; misses >= 0; misses--) {
    const levels = LEVELS.filter(
      ({ taskPool }) => missesAllowed(Math.min(tasksPerGame, taskPool.length)) === misses,
    ).map(({ index }) => index);
    if (levels.length === 0) continue;
    const noun = levels.length === 1 ? 'level' : 'levels';
    exceptions.push(`${inWords(misses)} in ${noun} ${levels.join(', ')}`);
  }
  const but = exceptions.length > 0 ? `, but ${exceptions.join(' and ')}` : '';
  return `Passing allows ${inWords(usual)}${but}.`;
}
