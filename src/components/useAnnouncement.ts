import { useEffect } from 'react';
import { announce } from '@/services/announce';

/** Has a screen reader say `message` whenever it changes. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
