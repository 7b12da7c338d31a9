// A run as the child meets it. Each step is a pure function from one `Play` to the next.
import type { Mistake } from './mistakes';
import { ARRIVAL_MS, RIGHT_MS, START_MS, wrongMs } from './pace';
import { answer, isFinished, type RunState } from './queue';
import { taskFor, type Task } from './tasks';
import {
  afterCancel,
  afterNewTask,
  afterPress,
  afterRelease,
  UNTOUCHED,
  type Press,
  type Touches,
} from './touches';

/** One asking of a task. */
export interface Question {
  task: Task;
  /** Whether the task is back after a miss. */
  returning: boolean;
  /** Counts the questions, so that a task asked twice running is seen to come back. */
  turn: number;
}

export type Feedback =
  { kind: 'right'; chosen: number } | { kind: 'wrong'; chosen: number; mistake: Mistake };

/** The pad is open only while asking. */
export type RunPhase =
  | { kind: 'starting' | 'arriving' | 'asking' }
  | Feedback
  | { kind: 'paused' | 'finished'; feedback: Feedback | null };

export interface Play {
  run: RunState;
  /** The one on screen. During feedback the queue has already moved on. */
  question: Question;
  phase: RunPhase;
  touches: Touches;
}

function frontOf(run: RunState, turn: number): Question {
  const [front] = run.queue;
  if (!front) throw new RangeError('No task is left to ask');
  return { task: taskFor(front.taskKey), returning: run.missed.includes(front.taskKey), turn };
}

export const startPlay = (run: RunState): Play => ({
  run,
  question: frontOf(run, 0),
  phase: { kind: 'starting' },
  touches: UNTOUCHED,
});

export function feedbackIn(phase: RunPhase): Feedback | null {
  if ('feedback' in phase) return phase.feedback;
  return 'chosen' in phase ? phase : null;
}

export const pressKey = (play: Play, press: Press): Play => ({
  ...play,
  touches: afterPress(play.touches, press, play.phase.kind === 'asking'),
});

export const cancelKey = (play: Play, key: number): Play => ({
  ...play,
  touches: afterCancel(play.touches, key),
});

export function releaseKey(play: Play, key: number, at: number): Play {
  const { touches, meant } = afterRelease(play.touches, key, at);
  if (!meant) return { ...play, touches };
  const { run, mistake } = answer(play.run, play.question.task.key, key);
  const phase: Feedback = mistake
    ? { kind: 'wrong', chosen: key, mistake }
    : { kind: 'right', chosen: key };
  return { ...play, run, touches, phase };
}

/** How long the phase lasts, or null if it waits for the child. */
export function phaseMs({ run, question, phase }: Play): number | null {
  switch (phase.kind) {
    case 'starting':
      return START_MS;
    case 'arriving':
      return ARRIVAL_MS;
    case 'right':
      return RIGHT_MS;
    case 'wrong':
      return wrongMs(question.task, run.helpMode);
    default:
      return null;
  }
}

/** What follows when the phase has had its time. */
export function endPhase(play: Play): Play {
  const { run, question, phase, touches } = play;
  if (phase.kind === 'starting' || phase.kind === 'arriving') {
    return { ...play, phase: { kind: 'asking' } };
  }
  if (!('chosen' in phase)) return play;
  if (isFinished(run)) return { ...play, phase: { kind: 'finished', feedback: phase } };
  return {
    run,
    question: frontOf(run, question.turn + 1),
    phase: { kind: 'arriving' },
    touches: afterNewTask(touches),
  };
}

/** After the last answer there is no pause: the result is saved, and a quit could not discard it. */
export function pausePlay(play: Play): Play {
  if (isFinished(play.run)) return play;
  const touches = { ...play.touches, held: null };
  return { ...play, touches, phase: { kind: 'paused', feedback: feedbackIn(play.phase) } };
}

/** Feedback that the pause cut short is shown again in full. */
export function resumePlay(play: Play): Play {
  const { phase, touches } = play;
  if (phase.kind !== 'paused') return play;
  return { ...play, touches: afterNewTask(touches), phase: phase.feedback ?? { kind: 'starting' } };
}
