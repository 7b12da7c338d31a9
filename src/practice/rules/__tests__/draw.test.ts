import { seededRandom } from '@testing/random';
import { ALL_TASKS, aMistake, aResult, upTo } from '@testing/records';
import { buildGame, levelAt } from '..';

/** The same draw under 30 seeds. */
const draws = (level, tasksPerGame, { results = [], mistakes = [] } = {}) =>
  upTo(30).map((seed) =>
    buildGame(
      levelAt(level).taskPool,
      { level, tasksPerGame },
      results,
      mistakes,
      seededRandom(seed),
    ),
  );
const everDrawn = (...draw) => new Set(draws(...draw).flat());
const seenIn = (level, tasks, game = 1) =>
  aResult({ level, game, seen: Object.fromEntries(tasks.map((task) => [task, 1])) });
const missed = (tasks, wrongCount = 1) => tasks.map((taskKey) => aMistake({ taskKey, wrongCount }));
const among = (tasks, list) => tasks.filter((task) => list.includes(task));

test('a pool smaller than the setting is used whole', () => {
  for (const tasks of draws(2, 10)) expect(tasks.sort()).toEqual(['5-1', '5-2', '5-3', '5-4']);
});

test('tasks seen least in this level come first, summed over its games', () => {
  const results = [
    seenIn(1, ['2-1', '3-1', '3-2', '4-1', '4-2', '4-3']),
    seenIn(1, ['2-1', '3-1'], 2),
    seenIn(1, ['3-2'], 3),
    seenIn(7, ['4-1', '4-2', '4-3']),
  ];
  expect(everDrawn(1, 3, { results })).toEqual(new Set(['4-1', '4-2', '4-3']));
});

test('levels 1 to 6 pay no heed to the mistake list', () => {
  const games = draws(6, 5, { mistakes: missed(['9-1'], 9) });
  expect(new Set(games.map((tasks) => tasks.includes('9-1')))).toEqual(new Set([true, false]));
});

test('a fresh level 7 holds exactly its share of missed tasks, for 3 to 10 tasks', () => {
  const list = ALL_TASKS.slice(20, 30);
  [1, 1, 2, 2, 2, 2, 3, 3].forEach((slots, index) => {
    for (const tasks of draws(7, index + 3, { mistakes: missed(list) })) {
      expect(among(tasks, list)).toHaveLength(slots);
    }
  });
});

test('level 8 fills half of its slots from the mistake list, for 3 to 10 tasks', () => {
  const list = ALL_TASKS.slice(20, 30);
  // Having been seen, they win no other slot.
  const records = { mistakes: missed(list), results: [seenIn(8, list)] };
  [2, 2, 3, 3, 4, 4, 5, 5].forEach((slots, index) => {
    for (const tasks of draws(8, index + 3, records))
      expect(among(tasks, list)).toHaveLength(slots);
  });
});

describe('over levels 7 and 8, with 10 missed tasks', () => {
  /** The 18 games of a child who passes each at the first try. */
  function career(tasksPerGame, wrongCountAt, seed) {
    const random = seededRandom(seed);
    const list = buildGame(ALL_TASKS, { level: 7, tasksPerGame: 10 }, [], [], random);
    const mistakes = list.flatMap((task, index) => missed([task], wrongCountAt(index)));
    const results = [];
    for (const level of [7, 8]) {
      for (const game of upTo(9)) {
        const tasks = buildGame(ALL_TASKS, { level, tasksPerGame }, results, mistakes, random);
        results.push(seenIn(level, tasks, game));
      }
    }
    return { list, games: results.map(({ seen }) => among(Object.keys(seen), list)) };
  }
  const COUNTS = [
    ['from 10 down to 1', (index) => 10 - index],
    ['once each', () => 1],
    ['a few of them often', (index) => (index < 4 ? 5 : 1)],
  ];

  test.each(COUNTS)('missed %s, they never pile up in one game of 10', (_, wrongCountAt) => {
    for (const seed of upTo(100)) {
      const held = career(10, wrongCountAt, seed).games.map((tasks) => tasks.length);
      expect(held[0]).toBe(3);
      expect(Math.max(...held.slice(0, 9))).toBeLessThanOrEqual(5);
      expect(Math.max(...held.slice(9))).toBeLessThanOrEqual(6);
    }
  });

  test.each([5, 6, 7, 8, 9, 10])('every one comes back at %i tasks a game', (tasksPerGame) => {
    for (const seed of upTo(10)) {
      const { list, games } = career(tasksPerGame, COUNTS[0][1], seed);
      expect(new Set(games.flat())).toEqual(new Set(list));
    }
  });
});

test('mistake slots take the most missed, then the least seen', () => {
  const mistakes = [...missed(['9-4'], 3), ...missed(['8-3', '7-2'], 2), ...missed(['6-1'])];
  const list = mistakes.map((entry) => entry.taskKey);
  for (const tasks of draws(7, 5, { mistakes, results: [seenIn(7, ['9-4', '8-3'])] })) {
    expect(among(tasks, list).sort()).toEqual(['7-2', '9-4']);
  }
});

test('a short mistake list is filled up from the pool', () => {
  for (const tasks of draws(8, 10, { mistakes: missed(['9-4']) })) {
    expect(new Set(tasks).size).toBe(10);
    expect(tasks).toContain('9-4');
  }
});

test('a missed task fills another slot once the rest have been seen', () => {
  const mistakes = [...missed(['2-1'], 9), ...missed(['3-1', '3-2'])];
  const results = [seenIn(7, ALL_TASKS.slice(3))];
  expect(everDrawn(7, 3, { mistakes, results })).toEqual(new Set(['2-1', '3-1', '3-2']));
});

test('level 8 starts with the tasks that level 7 left out', () => {
  const results = [seenIn(7, ALL_TASKS.slice(5))];
  expect(everDrawn(8, 5, { results })).toEqual(new Set(ALL_TASKS.slice(0, 5)));
});

test('a mistake can be asked in any position', () => {
  const games = draws(7, 3, { mistakes: missed(['9-4']) });
  expect(new Set(games.map((tasks) => tasks.indexOf('9-4')))).toEqual(new Set([0, 1, 2]));
});
