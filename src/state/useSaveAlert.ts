import { useEffect, useState } from 'react';
import { useSave } from './useSave';

const SHOWN_MS = 8000;

/** Whether the error icon shows: for a while after each fault, and while nothing can be saved. */
export function useSaveAlert(): boolean {
  const faultCount = useSave((state) => state.faultCount);
  const blocked = useSave((state) => state.blocked);
  const [shownCount, setShownCount] = useState(0);

  useEffect(() => {
    if (faultCount === 0) return;
    const timer = setTimeout(() => setShownCount(faultCount), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [faultCount]);

  return blocked !== null || faultCount > shownCount;
}
