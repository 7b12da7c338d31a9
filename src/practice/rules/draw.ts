import type { GameResult, MistakeEntry, TaskKey } from '@/types/records';
import { levelAt } from './levels';

type Random = () => number;

/** A reason to prefer a task: the lower the number, the sooner it is drawn. */
type Preference = (task: TaskKey) => number;

/**
 * Draws the tasks of one run, in asking order.
 * `results` and `mistakes` are all of this player's records.
 */
export function buildGame(
  pool: readonly TaskKey[],
  { level, tasksPerGame }: { level: number; tasksPerGame: number },
  results: readonly GameResult[],
  mistakes: readonly MistakeEntry[],
  random: Random,
): TaskKey[] {
  const wrongCounts = new Map(mistakes.map((entry) => [entry.taskKey, entry.wrongCount]));
  const mostMissed: Preference = (task) => -(wrongCounts.get(task) ?? 0);
  const neverMissed: Preference = (task) => Number(wrongCounts.has(task));
  const leastSeenIn =
    (index: number): Preference =>
    (task) =>
      results.reduce((sum, { level, seen }) => sum + (level === index ? (seen[task] ?? 0) : 0), 0);

  const mistakeSlots = Math.round(tasksPerGame * levelAt(level).mistakeShare);
  const missed = pool.filter((task) => wrongCounts.has(task));
  const fromMistakes = rank(missed, [mostMissed, leastSeenIn(level)], random).slice(
    0,
    mistakeSlots,
  );

  // A missed task can fill another slot too, once the rest have had their turn. Otherwise the
  // few most missed would hold the mistake slots, and the others would never come back.
  const preferences = [
    leastSeenIn(level),
    ...(level === 8 ? [leastSeenIn(7)] : []),
    ...(level >= 7 ? [neverMissed] : []),
  ];
  const rest = pool.filter((task) => !fromMistakes.includes(task));
  const fromPool = rank(rest, preferences, random).slice(0, tasksPerGame - fromMistakes.length);

  // With no preference left, ranking shuffles, so the mistakes do not always come first.
  return rank([...fromMistakes, ...fromPool], [], random);
}

/** Sorts by the first preference, breaks ties by the next, and breaks the last ties at random. */
function rank(tasks: readonly TaskKey[], preferences: Preference[], random: Random): TaskKey[] {
  return tasks
    .map((task) => ({ task, lot: random() }))
    .sort((a, b) => {
      const gaps = preferences.map((preference) => preference(a.task) - preference(b.task));
      return gaps.find((gap) => gap !== 0) ?? a.lot - b.lot;
    })
    .map(({ task }) => task);
}
