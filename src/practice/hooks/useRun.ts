import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { afterPaint } from '@/services/afterPaint';
import { timestamp } from '@/services/clock';
import { playChime } from '@/services/sound';
import { ownedBy, type SaveStore } from '@/state/saveStore';
import { useSaveStore } from '@/state/useSave';
import type { Player } from '@/types/records';
import type { RunSetup } from '@/types/run';
import {
  answer,
  buildGame,
  entryAfter,
  isFinished,
  levelAt,
  resultAfter,
  startRun,
  type Outcome,
} from '../rules';
import { afterFeedback, asking, withPause, type Play } from './play';

/** A miss stays up long enough to read the right answer. */
const FEEDBACK_MS = { right: 700, wrong: 2000 };

/** A run over time: the draw, each answer with its feedback and saving, and pause. */
export function useRun(setup: RunSetup, player: Player) {
  const store = useSaveStore();
  const [play, setPlay] = useState(() => begin(setup, player, store));

  // Two taps can arrive before the next render. The second must see what the first did.
  const current = useRef(play);
  const move = useCallback((step: (play: Play) => Play) => {
    current.current = step(current.current);
    setPlay(current.current);
  }, []);

  const choose = useCallback(
    (value: number) => {
      const { run, phase } = current.current;
      if (phase.kind !== 'asking') return;
      const outcome = answer(run, phase.task.key, value);
      const kind = outcome.mistake ? 'wrong' : 'right';
      move((play) => ({ ...play, run: outcome.run, phase: { ...phase, kind, chosen: value } }));
      afterPaint(() => follow(outcome, store));
    },
    [move, store],
  );

  const { kind } = play.phase;
  useEffect(() => {
    if (kind !== 'right' && kind !== 'wrong') return;
    // As a transition, the next herd is prepared between frames.
    const timer = setTimeout(() => startTransition(() => move(afterFeedback)), FEEDBACK_MS[kind]);
    return () => clearTimeout(timer);
  }, [kind, move]);

  const pause = useCallback(() => move((play) => withPause(play, true)), [move]);
  const resume = useCallback(() => move((play) => withPause(play, false)), [move]);

  return { ...play, choose, pause, resume };
}

function begin(setup: RunSetup, { id, tasksPerGame, repeats }: Player, store: SaveStore): Play {
  const { results, mistakes } = store.getState();
  const tasks = buildGame(
    levelAt(setup.level).taskPool,
    { level: setup.level, tasksPerGame },
    ownedBy(results, id),
    ownedBy(mistakes, id),
    Math.random,
  );
  return asking(startRun(setup, tasks, repeats), 0);
}

/** The sound and the saving that an answer leads to. Feedback waits for neither. */
function follow({ run, mistake }: Outcome, store: SaveStore) {
  if (mistake) {
    store.saveMistake(run.playerId, (mistakes) => entryAfter(mistake, mistakes, timestamp()));
    return;
  }
  playChime();
  if (isFinished(run)) {
    store.saveResult(run.playerId, (results) => resultAfter(run, results, timestamp()));
  }
}
