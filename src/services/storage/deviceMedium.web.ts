import type { Medium } from './medium';

let askedToLast = false;

/** Keys in localStorage. */
export const deviceMedium: Medium = {
  atomic: true,
  has: (name) => localStorage.getItem(name) !== null,
  read: (name) => localStorage.getItem(name),
  write: (name, text) => localStorage.setItem(name, text),
  rename(name, newName) {
    const text = localStorage.getItem(name) ?? '';
    // The text is let go only once the browser has shown that it takes writes.
    localStorage.setItem(newName, '');
    localStorage.removeItem(name);
    try {
      localStorage.setItem(newName, text);
    } catch (error) {
      localStorage.setItem(name, text);
      throw error;
    }
  },
  remove: (name) => localStorage.removeItem(name),
  askToLast() {
    // Once a visit, as a browser may put the question to the adult. Plain http has no way to ask.
    if (!askedToLast) navigator.storage?.persist?.().catch(() => {});
    askedToLast = true;
  },
  watch(onChange) {
    addEventListener('storage', onChange);
    return () => removeEventListener('storage', onChange);
  },
};
