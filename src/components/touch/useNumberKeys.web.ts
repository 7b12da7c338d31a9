import { useEffect } from 'react';
import type { PressEvents } from './surface';

/** By the key's place, not its letter, so that it works on any layout and with Num Lock off. */
const NUMBER_KEY = /^(?:Digit|Numpad)(\d)$/;

/** Reports the top row and the number pad as presses. `eventsOf` must keep its identity. */
export function useNumberKeys(eventsOf: (digit: number) => PressEvents) {
  useEffect(() => {
    function onKey({ type, code, repeat, altKey, ctrlKey, metaKey }: KeyboardEvent) {
      const digit = NUMBER_KEY.exec(code)?.[1];
      if (digit === undefined || repeat) return;
      const events = eventsOf(Number(digit));
      // With a modifier it is the browser's shortcut, such as Ctrl+0 to undo a zoom.
      if (altKey || ctrlKey || metaKey) events.cancel();
      else if (type === 'keydown') events.down();
      else events.up();
    }
    addEventListener('keydown', onKey);
    addEventListener('keyup', onKey);
    return () => {
      removeEventListener('keydown', onKey);
      removeEventListener('keyup', onKey);
    };
  }, [eventsOf]);
}
