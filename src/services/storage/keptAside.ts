import { tryTo, type Medium } from './medium';

const nameOf = (slot: number) => `subtraction-damaged-${slot}`;

/** Damaged texts that could not be fully recovered, kept for someone who can do better by hand. */
export function openKeptAside(medium: Medium) {
  function names(): string[] {
    const taken = [];
    for (let slot = 1; medium.has(nameOf(slot)); slot++) taken.push(nameOf(slot));
    return taken;
  }

  const texts = () => names().flatMap((name) => medium.read(name) ?? []);

  /** Keeps the text once, if there is room for it. */
  function keep(text: string) {
    tryTo(() => {
      const kept = texts();
      if (!kept.includes(text)) medium.write(nameOf(kept.length + 1), text);
    });
  }

  /** Last first, so that a kill leaves no gap in the numbering. */
  function erase() {
    for (const name of names().reverse()) medium.remove(name);
  }

  /** If `write` fails, it gets the room that these texts take. Those that still fit come back. */
  function givingWayTo(write: () => void) {
    try {
      write();
    } catch (error) {
      const kept = texts();
      if (kept.length === 0) throw error;
      erase();
      try {
        write();
      } finally {
        kept.forEach(keep);
      }
    }
  }

  return { keep, erase, givingWayTo };
}
