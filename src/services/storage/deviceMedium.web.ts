import type { Medium } from './medium';

/** Keys in localStorage, where a write lands whole or not at all. */
export const deviceMedium: Medium = {
  has: (name) => localStorage.getItem(name) !== null,
  read: (name) => localStorage.getItem(name),
  write: (name, text) => localStorage.setItem(name, text),
  remove: (name) => localStorage.removeItem(name),
  // A site gets about five million characters. This leaves room for a damaged copy as well, and
  // past it the spare gives way so that the save itself can grow.
  spareLimit: 1_500_000,
  watch(onChange) {
    addEventListener('storage', onChange);
    return () => removeEventListener('storage', onChange);
  },
};
