import { Confirmation } from '@/components/Confirmation';
import { Picture } from '@/components/Picture';
import type { Player } from '@/types/records';

const WORDING = {
  delete: (name: string) => ({
    question: `Delete ${name}?`,
    consequence: 'The player, with all stars, trophies and mistakes, is removed for good.',
    answer: 'Hold to delete',
  }),
  reset: (name: string) => ({
    question: `Reset the scores of ${name}?`,
    consequence: 'All stars, trophies and mistakes are cleared for good. Name and settings stay.',
    answer: 'Hold to reset',
  }),
  discard: (name: string) => ({
    question: name ? `Discard the changes to ${name}?` : 'Discard the new player?',
    consequence: 'What you entered has not been saved.',
    answer: 'Discard',
  }),
};

export type Confirmable = keyof typeof WORDING;

interface Props {
  about: Confirmable;
  player: Player;
  onConfirm: () => void;
  onCancel: () => void;
}

/** It shows the animal, since two players may share a name. */
export function PlayerConfirmation({ about, player, ...answers }: Props) {
  return (
    <Confirmation
      {...WORDING[about](player.name.trim())}
      subject={{ label: player.avatar, picture: <Picture name={player.avatar} size={56} /> }}
      held={about !== 'discard'}
      {...answers}
    />
  );
}
