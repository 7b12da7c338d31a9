import { File, Paths } from 'expo-file-system';
import type { Medium } from './medium';

const fileFor = (name: string) => new File(Paths.document, `${name}.json`);

/** `exists` also answers false when it cannot look. A listing throws instead. */
function has(name: string) {
  const file = fileFor(name);
  return file.exists || Paths.document.list().some((entry) => entry.name === file.name);
}

function remove(name: string) {
  if (has(name)) fileFor(name).delete();
}

/** JSON files in the app's document directory. */
export const deviceMedium: Medium = {
  has,
  read(name) {
    if (!has(name)) return null;
    try {
      return fileFor(name).textSync();
    } catch {
      // iOS refuses bytes that are not UTF-8. That is damage, and must not block saving for good.
      return new TextDecoder().decode(fileFor(name).bytesSync());
    }
  },
  write(name, text) {
    try {
      fileFor(name).write(text);
    } catch (error) {
      // Left in place, half a file would be reported as a damaged save at the next read.
      remove(name);
      throw error;
    }
  },
  remove,
  spareLimit: Infinity,
};
