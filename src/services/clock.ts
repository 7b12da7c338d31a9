import { formatISO } from 'date-fns/formatISO';

/** The time with its local offset, so these strings do not sort in time order. */
export const timestamp = (): string => formatISO(new Date());

/** Milliseconds on a clock that nobody can set back, for the time between two moments. */
export const uptime = (): number => performance.now();
