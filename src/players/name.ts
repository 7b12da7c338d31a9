import { LONGEST_NAME } from '@/constants/players';

export type NameCheck = { name: string } | { refusal: string };

/** Direction marks and zero-width spaces, which come along unseen with pasted text. */
const UNSEEN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Joiners and fillers belong inside some names, but show nothing by themselves. */
const BLANK = /^(?:[ \u115f\u1160\u2800\u3164\uffa0]|\u200c|\u200d|\ufe0f)*$/;

/** Tidies a name as it was typed, or says why it cannot be used. */
export function checkName(typed: string): NameCheck {
  const name = typed.normalize('NFC').replace(UNSEEN, '').replace(/\s+/g, ' ').trim();
  if (BLANK.test(name)) return { refusal: 'Type a name.' };

  // Code points, not UTF-16 units, so that the limit is the same in every script.
  const { length } = Array.from(name);
  if (length > LONGEST_NAME) {
    return { refusal: `A name can have ${LONGEST_NAME} characters. This one has ${length}.` };
  }
  return { name };
}
