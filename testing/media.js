// Media for `openStorage` that need no device.

/** Keeps the texts in memory. */
export function memoryMedium(texts = new Map()) {
  return {
    has: (name) => texts.has(name),
    read: (name) => texts.get(name) ?? null,
    write: (name, text) => void texts.set(name, text),
    remove: (name) => void texts.delete(name),
    spareLimit: Infinity,
  };
}

/** Throws on the first write, or on the first `failures` of them. */
export function failingMedium(medium = memoryMedium(), failures = 1) {
  let left = failures;
  return {
    ...medium,
    write(name, text) {
      if (left-- > 0) throw new Error('The write failed');
      medium.write(name, text);
    },
  };
}
