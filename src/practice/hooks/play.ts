import { isFinished, taskFor, type RunState, type Task } from '../rules';

/** A task on screen, before or after its answer. */
export type Showing =
  { kind: 'asking'; task: Task } | { kind: 'right' | 'wrong'; task: Task; chosen: number };

export type RunPhase = Showing | { kind: 'paused' | 'finished'; showing: Showing };

export interface Play {
  run: RunState;
  phase: RunPhase;
  /** Counts the questions asked, so that a task asked twice running is seen to come back. */
  turn: number;
}

export function asking(run: RunState, turn: number): Play {
  const [front] = run.queue;
  if (!front) throw new RangeError('No task is left to ask');
  return { run, turn, phase: { kind: 'asking', task: taskFor(front.taskKey) } };
}

export function afterFeedback(play: Play): Play {
  const { run, phase, turn } = play;
  if (!('chosen' in phase)) return play;
  if (isFinished(run)) return { ...play, phase: { kind: 'finished', showing: phase } };
  return asking(run, turn + 1);
}

export const showingIn = (phase: RunPhase): Showing => ('showing' in phase ? phase.showing : phase);

/** After the last answer there is no pause: the result is saved, and a quit could not discard it. */
export function withPause(play: Play, paused: boolean): Play {
  if (isFinished(play.run)) return play;
  const showing = showingIn(play.phase);
  return { ...play, phase: paused ? { kind: 'paused', showing } : showing };
}
