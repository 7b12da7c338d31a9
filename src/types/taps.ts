// What the pad's rules and the other controls both take a child's tapping to be.

/** The longest gap in a double tap. */
export const DOUBLE_TAP_MS = 300;

/** Taps on one spot that come closer together than this are one streak. */
export const STREAK_GAP_MS = 900;
