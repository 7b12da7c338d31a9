import { File, Paths } from 'expo-file-system';
import type { Medium } from './medium';

const fileFor = (name: string) => new File(Paths.document, `${name}.json`);

function remove(name: string) {
  const file = fileFor(name);
  if (file.exists) file.delete();
}

/** JSON files in the app's document directory. */
export const deviceMedium: Medium = {
  has: (name) => fileFor(name).exists,
  read(name) {
    const file = fileFor(name);
    return file.exists ? file.textSync() : null;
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
