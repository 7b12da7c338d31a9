import type { TaskKey } from '@/types/records';

export interface Task {
  key: TaskKey;
  minuend: number;
  subtrahend: number;
}

/** The whole numbers from `first` to `last`. */
export const span = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The 45 subtractions within 1 to 10 that leave at least 1. */
export const TASKS: readonly Task[] = span(2, 10).flatMap((minuend) =>
  span(1, minuend - 1).map((subtrahend): Task => ({
    key: `${minuend}-${subtrahend}`,
    minuend,
    subtrahend,
  })),
);

export function taskFor(key: TaskKey): Task {
  const task = TASKS.find((candidate) => candidate.key === key);
  if (!task) throw new RangeError(`No task ${key}`);
  return task;
}

export const difference = ({ minuend, subtrahend }: Task): number => minuend - subtrahend;
