import { Confirmation } from '@/components/Confirmation';

const WORDING = {
  delete: (name: string) => ({
    question: `Delete ${name}?`,
    consequence: 'The player, with all stars, trophies and mistakes, is removed for good.',
  }),
  reset: (name: string) => ({
    question: `Reset the scores of ${name}?`,
    consequence: 'All stars, trophies and mistakes are cleared for good. Name and settings stay.',
  }),
};

export type Removal = keyof typeof WORDING;

interface Props {
  removal: Removal;
  name: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function PlayerConfirmation({ removal, name, ...answers }: Props) {
  return <Confirmation verb={removal} {...WORDING[removal](name)} {...answers} />;
}
