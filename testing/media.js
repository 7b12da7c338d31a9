// Media for `openStorage` that need no device.

/** Keeps the texts in memory. */
export function memoryMedium(texts = new Map()) {
  return {
    atomic: true,
    has: (name) => texts.has(name),
    read: (name) => texts.get(name) ?? null,
    write: (name, text) => void texts.set(name, text),
    rename(name, newName) {
      texts.set(newName, texts.get(name));
      texts.delete(name);
    },
    remove: (name) => void texts.delete(name),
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
