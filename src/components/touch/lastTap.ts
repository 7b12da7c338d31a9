// A finger that keeps tapping one spot outlasts the screen under it. This is how the pad knows of a
// streak that began on a tile, and how Result knows of one that began on the pad.
import { uptime } from '@/services/clock';
import type { Spot } from './surface';

/** How far a finger strays between two taps on what it takes for one spot. */
const STRAY = 40;

type Aim = 'key' | 'control';

let last: (Spot & { aim: Aim; at: number }) | undefined;

export function rememberTap(spot: Spot | undefined, aim: Aim) {
  last = spot && { ...spot, aim, at: uptime() };
}

/** The time of the last tap, if it was on this spot and aimed at this kind of thing. */
export function lastTapAt(spot: Spot | undefined, aim: Aim): number | undefined {
  if (!spot || last?.aim !== aim) return undefined;
  return Math.hypot(spot.x - last.x, spot.y - last.y) <= STRAY ? last.at : undefined;
}
