import { seededRandom } from '@testing/random';
import { allowanceNote } from '../allowance';
import { buildGame, LEVELS, PASS_SCORE, scoreOf } from '../rules';

/** Reads the note as an adult would: an exception that names the level, or else the general rule. */
function promisedBy(note, level) {
  const claims = [...note.matchAll(/(no|\d) miss(?:es)?(?: in levels? ([\d, ]+))?/g)];
  const [, misses] = claims.find(([, , levels]) => levels?.includes(level)) ?? claims[0];
  return misses === 'no' ? 0 : Number(misses);
}

test.each([3, 4, 5, 6, 7, 8, 9, 10])(
  'at %i tasks the note is true of every level',
  (tasksPerGame) => {
    for (const { index: level, taskPool } of LEVELS) {
      const { length } = buildGame(taskPool, { level, tasksPerGame }, [], [], seededRandom('note'));
      const passes = (misses) =>
        scoreOf({ firstTryCorrect: length - misses, firstTryTotal: length }) >= PASS_SCORE;
      const promised = promisedBy(allowanceNote(tasksPerGame), level);
      expect([level, passes(promised), passes(promised + 1)]).toEqual([level, true, false]);
    }
  },
);

test.each([
  [4, 'Passing allows no miss.'],
  [5, 'Passing allows 1 miss, but no miss in level 2.'],
  [10, 'Passing allows 2 misses, but 1 miss in levels 1, 3, 4, 5 and no miss in level 2.'],
])('at %i tasks it reads %j', (tasksPerGame, note) => {
  expect(allowanceNote(tasksPerGame)).toBe(note);
});
