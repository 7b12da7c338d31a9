import { formatISO } from 'date-fns/formatISO';

/** The time with its local offset, so these strings do not sort in time order. */
export const timestamp = (): string => formatISO(new Date());
