/** Named pieces of text: the only part of storage that differs by platform. Any call may throw. */
export interface Medium {
  /**
   * Whether a write lands whole or not at all. If not, a kill may leave the text cut off, a failure
   * may leave none, and a power cut may ruin whatever was written in the minute before it.
   */
  atomic: boolean;
  has(name: string): boolean;
  /** Null only when there is no such text. A read that fails throws. */
  read(name: string): string | null;
  write(name: string, text: string): void;
  /**
   * Gives a text a name that is free. Android 7 copies it and then deletes it, so there alone this
   * needs room and counts as a write, and a kill may leave the text with a part of its copy.
   */
  rename(name: string, newName: string): void;
  remove(name: string): void;
  /** Asks the platform not to clear the texts of its own accord. Never throws. */
  askToLast?(): void;
  /** Calls back when someone else changes a text. Returns how to stop. */
  watch?(onChange: () => void): () => void;
}

/** For a write that the save can do without. Says whether it worked. */
export function tryTo(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}
