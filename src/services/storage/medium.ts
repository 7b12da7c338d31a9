/** Named pieces of text: the only part of storage that differs by platform. Any call may throw. */
export interface Medium {
  has(name: string): boolean;
  /** Null only when there is no such text. A read that fails throws. */
  read(name: string): string | null;
  /** A kill may leave the text cut off, and a failure may leave none. */
  write(name: string, text: string): void;
  remove(name: string): void;
  /** The longest save, in characters, that there is room to keep twice. */
  spareLimit: number;
  /** Calls back when someone else changes a text. Returns how to stop. */
  watch?(onChange: () => void): () => void;
}
