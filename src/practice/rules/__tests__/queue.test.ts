import { aMistake } from '@testing/records';
import {
  answer,
  difference,
  entryAfter,
  isFinished,
  progressOf,
  shareDone,
  startRun,
  taskFor,
} from '..';

const [A, B, C, D, E] = ['5-2', '6-1', '7-3', '8-2', '9-2'];
const setup = { playerId: 'mila', level: 7, game: 1, helpMode: true };
const start = (tasks, repeats = 2) => startRun(setup, tasks, repeats);
const order = (run) => run.queue.map((item) => item.taskKey);
const right = (run) => answer(run, order(run)[0], difference(taskFor(order(run)[0]))).run;
const wrong = (run) => answer(run, order(run)[0], 10).run;

test('a task answered right at once leaves the queue, and is no mistake', () => {
  const { run, mistake } = answer(start([A, B]), A, 3);
  expect(order(run)).toEqual([B]);
  expect(mistake).toBeNull();
});

test('a missed task is asked again 3 positions later, and is a mistake', () => {
  const { run, mistake } = answer(start([A, B, C, D, E]), A, 4);
  expect(order(run)).toEqual([B, C, A, D, E]);
  expect(mistake).toEqual({ playerId: 'mila', taskKey: A });
});

test('a missed task goes last when fewer remain', () => {
  expect(order(wrong(start([A, B])))).toEqual([B, A]);
  expect(order(wrong(start([A])))).toEqual([A]);
});

test('a right answer with repeats still to do sends the task last', () => {
  const retried = right(right(right(wrong(start([A, B, C, D, E])))));
  expect(order(retried)).toEqual([D, E, A]);
});

test.each([1, 2, 3])('a miss sets the right answers needed to %i, never adds to it', (repeats) => {
  expect(wrong(wrong(start([A], repeats))).queue[0].correctNeeded).toBe(repeats);
});

test('a miss undoes the repeats done so far', () => {
  expect(wrong(right(wrong(start([A], 3)))).queue[0].correctNeeded).toBe(3);
});

test('the game finishes when the queue is empty', () => {
  const oneToGo = right(wrong(start([A])));
  expect(isFinished(oneToGo)).toBe(false);
  expect(isFinished(right(oneToGo))).toBe(true);
});

test('an answer to a task that is not in front, or after the end, changes nothing', () => {
  for (const run of [start([A, B]), right(start([B]))]) {
    expect(answer(run, B, 1)).toEqual({ run, mistake: null });
  }
});

test('a missed task fills by one part for each repeat, and another miss empties it alone', () => {
  const progress = (run) => [A, B].map((task) => progressOf(run, task));
  const whole = { missed: false, done: 1 };
  expect(progress(start([A, B], 3))).toEqual(Array(2).fill({ missed: false, done: 0 }));
  const twoOfThree = right(right(right(wrong(start([A, B], 3)))));
  expect(progress(twoOfThree)).toEqual([{ missed: true, done: 2 / 3 }, whole]);
  expect(progress(wrong(twoOfThree))).toEqual([{ missed: true, done: 0 }, whole]);
  expect(progress(right(twoOfThree))).toEqual([{ missed: true, done: 1 }, whole]);
});

test('every right answer moves the bar', () => {
  const shares = [];
  for (let run = wrong(start([A, B])); !isFinished(run); run = right(run)) {
    shares.push(shareDone(right(run)));
  }
  expect(shares).toEqual([0.5, 0.75, 1]);
});

test("each miss adds 1 to its own task's entry", () => {
  const list = [aMistake({ taskKey: B, wrongCount: 4 })];
  const miss = (taskKey) => entryAfter({ playerId: 'mila', taskKey }, list, 'now');
  expect(miss(A)).toEqual({ playerId: 'mila', taskKey: A, wrongCount: 1, lastWrongAt: 'now' });
  expect(miss(B)).toEqual({ playerId: 'mila', taskKey: B, wrongCount: 5, lastWrongAt: 'now' });
});
