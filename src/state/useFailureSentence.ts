import { FAULT_SENTENCES } from './sentences';
import { useSave } from './useSave';

/** What to tell an adult whose change the store has just answered with false. */
export const useFailureSentence = (): string =>
  useSave(({ blocked }) => FAULT_SENTENCES[blocked ?? 'write-failed']);
