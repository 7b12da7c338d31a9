import * as fc from 'fast-check';
import { ALL_TASKS, upTo } from '@testing/records';
import * as rules from '..';

const setup = { playerId: 'mila', level: 7, game: 1, helpMode: true };

/** Mostly the gaps on either side of a rule's limit. */
const gap = fc.oneof(
  fc.constantFrom(0, 50, 300, 301, 399, 401, 699, 701, 799, 801, 899, 901, 1499, 1501),
  fc.integer({ min: 0, max: 3000 }),
);
const move = fc.record({
  gap,
  // With few keys, streaks, overlaps and right answers are all common.
  key: fc.integer({ min: 1, max: 3 }),
  act: fc.constantFrom(...Array(6).fill('tap'), ...Array(6).fill('downOrUp'), 'slideOff', 'pause'),
});

/**
 * Plays the moves, and logs each press with what a bystander would have seen. The log knows nothing
 * of how the rules keep track.
 */
function observe(moves) {
  let play = rules.startPlay(rules.startRun(setup, ['2-1', '3-1', '4-1', '3-2', '4-2'], 3));
  let now = 0;
  let phaseBegan = 0;
  let shown = { at: 0, shutMs: 800 };
  const presses = [];
  const down = new Map();

  function step(next) {
    const before = play;
    play = next(play);
    if (play.phase === before.phase) return;
    phaseBegan = now;
    const shutMs = { starting: 800, arriving: 400 }[play.phase.kind];
    if (shutMs) shown = { at: now, shutMs, pressesBefore: presses.length };
    else if (play.phase.kind !== 'asking') shown = null;
  }
  function waitUntil(time) {
    while (rules.phaseMs(play) !== null && phaseBegan + rules.phaseMs(play) <= time) {
      now = phaseBegan + rules.phaseMs(play);
      step(rules.endPhase);
    }
    now = time;
  }
  function press(key) {
    down.set(key, { key, downAt: now, shownAtDown: shown, index: presses.length });
    presses.push(down.get(key));
    step((play) => rules.pressKey(play, { key, at: now }));
  }
  function lift(key) {
    const [entry, { run }] = [down.get(key), play];
    Object.assign(entry, { upAt: now, shownAtUp: shown, newest: presses.at(-1) === entry });
    step((play) => rules.releaseKey(play, key, now));
    entry.answered = play.run !== run;
    down.delete(key);
  }

  for (const { gap, key, act } of moves) {
    waitUntil(now + gap);
    if (act === 'pause') step(rules.pausePlay);
    else if (play.phase.kind === 'paused') step(rules.resumePlay);
    else if (act === 'slideOff' && down.delete(key)) step((play) => rules.cancelKey(play, key));
    else if (down.has(key)) lift(key);
    else {
      press(key);
      if (act === 'tap') lift(key);
    }
  }
  return presses;
}

const isRest = ({ downAt, upAt }) => upAt - downAt > 1500;

const lastFelt = (press) => (press.upAt === undefined || isRest(press) ? press.downAt : press.upAt);

function continuesAnOldStreak(press, presses) {
  let first = press;
  for (const earlier of presses.slice(0, press.index).reverse()) {
    if (earlier.key !== press.key) continue;
    if (first.downAt - lastFelt(earlier) >= 900) break;
    first = earlier;
  }
  return first.index < (press.shownAtDown.pressesBefore ?? 0);
}

const beganOnOpenPad = ({ shownAtDown: task, downAt }) => task && downAt >= task.at + task.shutMs;

function endsAnEarlyDoubleTap(press, presses) {
  const before = presses.slice(0, press.index).findLast(({ key }) => key === press.key);
  return before && !beganOnOpenPad(before) && press.downAt - lastFelt(before) <= 300;
}

/** The first reason why a press that was let go cannot be an answer. */
function objectionTo(press, presses) {
  const { shownAtDown: task } = press;
  if (!task) return 'began in feedback';
  if (!beganOnOpenPad(press)) return 'began before the pad opened';
  if (press.shownAtUp !== task) return 'outlasted its task';
  if (isRest(press)) return 'rested';
  if (!press.newest) return 'is the older of two';
  if (endsAnEarlyDoubleTap(press, presses)) return 'ends an early double tap';
  return continuesAnOldStreak(press, presses) ? 'continues an old streak' : 'none';
}

test('of random timed touches, every clean tap answers and no other press does', () => {
  const met = new Set();
  fc.assert(
    fc.property(fc.array(move, { minLength: 10, maxLength: 60, size: 'max' }), (moves) => {
      const presses = observe(moves);
      for (const press of presses.filter(({ upAt }) => upAt !== undefined)) {
        const objection = objectionTo(press, presses);
        met.add(objection);
        expect([objection, press.answered]).toEqual([objection, objection === 'none']);
      }
    }),
    { numRuns: 600 },
  );
  expect(met.size).toBe(8);
});

test('a tap on the spot that opened the game begins a streak, and a tap elsewhere does not', () => {
  const answersAfter = (spotTappedAt) => {
    const tap = (play, at) =>
      rules.releaseKey(rules.pressKey(play, { key: 5, at, spotTappedAt }), 5, at);
    const start = rules.startPlay(rules.startRun(setup, ['2-1'], 1));
    return tap(rules.endPhase(tap(start, 500)), 1000).run.firstTryTotal;
  };
  expect([answersAfter(0), answersAfter(undefined), answersAfter(-5000)]).toEqual([0, 1, 1]);
});

test('a press that the pause interrupts is no answer', () => {
  const open = rules.endPhase(rules.startPlay(rules.startRun(setup, ['2-1'], 1)));
  const paused = rules.pausePlay(rules.pressKey(open, { key: 5, at: 0 }));
  expect(rules.releaseKey(paused, 5, 100).run).toBe(open.run);
});

test('the beat runs from 0.8 s for two to 1.5 s for ten, and leavers go 0.25 s apart', () => {
  const departures = (key) => [0, 1, 2].map((turn) => rules.departureMs(rules.taskFor(key), turn));
  expect(departures('2-1')[0]).toBe(800);
  expect(departures('10-3')).toEqual([1500, 1750, 2000]);
});

test('a miss shows for 2 to 3 s, and its count ends well before', () => {
  for (const task of ALL_TASKS.map(rules.taskFor)) {
    const times = upTo(rules.difference(task)).map((number) => rules.countMs(task, number));
    expect(
      Math.min(...times.map((time, index) => time - (times[index - 1] ?? 0))),
    ).toBeGreaterThanOrEqual(200);
    expect(rules.wrongMs(task, true) - times.at(-1)).toBeGreaterThanOrEqual(899);
    expect(rules.wrongMs(task, true)).toBeLessThan(2900);
    expect(rules.wrongMs(task, false)).toBe(2000);
  }
});
