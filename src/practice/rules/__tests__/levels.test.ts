import { ALL_TASKS } from '@testing/records';
import { difference, levelAt, LEVELS, taskFor, TASKS } from '..';

test('there are 45 tasks, and every result is from 1 to 9', () => {
  expect(TASKS.map((task) => task.key)).toEqual(ALL_TASKS);
  expect(TASKS).toHaveLength(45);
  expect(new Set(TASKS.map(difference))).toEqual(new Set([1, 2, 3, 4, 5, 6, 7, 8, 9]));
});

test.each([
  [1, 'BEGINNER', [2, 3, 4], 6, 0],
  [2, 'STARTER', [5], 4, 0],
  [3, 'EASY', [6], 5, 0],
  [4, 'MEDIUM', [7], 6, 0],
  [5, 'ADVANCED', [8], 7, 0],
  [6, 'HARD', [9, 10], 17, 0],
  [7, 'CHAMPION', [2, 3, 4, 5, 6, 7, 8, 9, 10], 45, 0.3],
  [8, 'INSANE', [2, 3, 4, 5, 6, 7, 8, 9, 10], 45, 0.5],
])('level %i is %s, with minuends %j', (index, code, minuends, size, mistakeShare) => {
  const level = levelAt(index);
  expect(level).toMatchObject({ index, code, mistakeShare });
  expect(level.taskPool).toHaveLength(size);
  expect([...new Set(level.taskPool.map((key) => taskFor(key).minuend))]).toEqual(minuends);
});

test('levels 1 to 6 hold each task exactly once', () => {
  expect(LEVELS.slice(0, 6).flatMap((level) => level.taskPool)).toEqual(ALL_TASKS);
});
