import { uptime } from '@/services/clock';
import type { Spot } from './surface';

/** How far a finger strays between two taps on what it takes for one spot. */
const STRAY = 40;

let last: (Spot & { at: number }) | undefined;

export function rememberTap(spot: Spot | undefined) {
  last = spot && { ...spot, at: uptime() };
}

/** When a control was last tapped, if that was on this spot. Another screen may be here by now. */
export const lastTapAt = ({ x, y }: Spot): number | undefined =>
  last && Math.hypot(x - last.x, y - last.y) <= STRAY ? last.at : undefined;
