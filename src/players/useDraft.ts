import { useState } from 'react';
import { MOST_PLAYERS, PLAYER_DEFAULTS } from '@/constants/players';
import { timestamp } from '@/services/clock';
import { newId } from '@/services/ids';
import { useFailureSentence } from '@/state/useFailureSentence';
import { useSave, useSaveStore } from '@/state/useSave';
import type { Player } from '@/types/records';
import { checkName } from './name';

const DEVICE_FULL = `A device holds up to ${MOST_PLAYERS} players. Delete one before you add another.`;

/** A player being edited. What was typed stays, whatever stops it from being saved. */
export function useDraft(saved: Player | undefined) {
  const store = useSaveStore();
  // A new player's id is made once, so that saving again after a failure cannot add a twin.
  const [draft, setDraft] = useState<Player>(
    () => saved ?? { id: newId(), name: '', ...PLAYER_DEFAULTS, createdAt: timestamp() },
  );
  const [nameRefusal, setNameRefusal] = useState<string>();
  const [failed, setFailed] = useState(false);
  const failureSentence = useFailureSentence();
  const [isNew] = useState(!saved);
  const full = useSave(
    ({ players }) => players.length >= MOST_PLAYERS && !players.some(({ id }) => id === draft.id),
  );

  /** Passes on whether a change was saved, and remembers it for the message. */
  function noting(done: boolean) {
    setFailed(!done);
    return done;
  }

  function save(): boolean {
    const check = checkName(draft.name);
    if ('refusal' in check) setNameRefusal(check.refusal);
    const put = isNew ? store.addPlayer : store.updatePlayer;
    return 'name' in check && !full && noting(put({ ...draft, name: check.name }));
  }

  function change(fields: Partial<Player>) {
    setDraft((before) => ({ ...before, ...fields }));
    if ('name' in fields) setNameRefusal(undefined);
  }

  const failure = failed ? failureSentence : undefined;
  const problem = full ? DEVICE_FULL : (nameRefusal ?? failure);
  return { draft, change, save, noting, problem, nameRefused: nameRefusal !== undefined };
}
