import { afterTry, mustWait, NO_WRONG_TRIES } from '../wait';

function wrongAt(seconds, tries = NO_WRONG_TRIES) {
  for (const second of seconds) tries = afterTry(tries, false, second * 1000);
  return tries;
}

test.each([
  [[], 0, false],
  [[0], 1, false],
  [[0, 1], 2, true],
  [[0, 1], 120, true],
  [[0, 1], 121, false],
  [[0, 1, 100], 200, true],
  [[0, 120], 121, false],
])('after wrong answers at %j s, whether a gate at %i s waits is %s', (seconds, now, waits) => {
  expect(mustWait(wrongAt(seconds), now * 1000)).toBe(waits);
});

test('a right answer ends the wait, and one slip does not bring it back', () => {
  const passed = afterTry(wrongAt([0, 1]), true, 12_000);
  expect(mustWait(passed, 13_000)).toBe(false);
  expect(mustWait(wrongAt([14], passed), 15_000)).toBe(false);
});
