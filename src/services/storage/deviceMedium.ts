import { File, Paths } from 'expo-file-system';
import type { Medium } from './medium';

const fileFor = (name: string) => new File(Paths.document, `${name}.json`);

/**
 * Android lists a directory that it cannot read as empty, which would pass for a fresh install and
 * be written over. So an empty one is given a file, and only a listing with a file in it counts.
 */
function listFiles() {
  if (Paths.document.list().length === 0) new File(Paths.document, 'subtraction-marker').write('');
  const files = Paths.document.list();
  if (files.length === 0) throw new Error('The document directory cannot be read');
  return files;
}

/** `exists` also answers false when it cannot look. */
function has(name: string) {
  const file = fileFor(name);
  return file.exists || listFiles().some((entry) => entry.name === file.name);
}

function remove(name: string) {
  if (has(name)) fileFor(name).delete();
}

/** JSON files in the app's document directory. */
export const deviceMedium: Medium = {
  atomic: false,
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
  rename: (name, newName) => fileFor(name).move(fileFor(newName)),
  remove,
};
