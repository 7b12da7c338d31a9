export * as later from './laterScreens';

/** A phone has everything on board. */
export function fetchTheRest() {}

/** Text that a phone lays out before its font has loaded keeps the wrong font. */
export const WAITS_FOR_FONTS: boolean = true;
