export const WAIT_SECONDS = 10;

const WRONG_BEFORE_WAIT = 2;

const FORGIVEN_AFTER_MS = 120_000;

/** The wrong answers given in a row, and the time of the last one. */
export interface WrongTries {
  count: number;
  lastAt: number;
}

export const NO_WRONG_TRIES: WrongTries = { count: 0, lastAt: 0 };

const countAt = ({ count, lastAt }: WrongTries, now: number) =>
  now - lastAt < FORGIVEN_AFTER_MS ? count : 0;

export const afterTry = (tries: WrongTries, right: boolean, now: number): WrongTries =>
  right ? NO_WRONG_TRIES : { count: countAt(tries, now) + 1, lastAt: now };

/** Ten guesses pass 84% of gates, so guessing is made slow enough to bore a child. */
export const mustWait = (tries: WrongTries, now: number): boolean =>
  countAt(tries, now) >= WRONG_BEFORE_WAIT;
