// A fake of expo-file-system, after its Swift and Kotlin source. Where iOS and Android 8 or
// later differ, it takes the stricter. Tests put it in place with jest.mock.

/**
 * `fault` is `{ at, kind, bytes }`. It strikes operation number `at`, counted from 0:
 * - 'once' fails that operation;
 * - 'lasting' also fails every later one of its sort, as a full disk fails every write;
 * - 'outage' fails every operation before number `until`;
 * - 'kill' stops it and all later ones.
 * A write that is struck leaves its first `bytes`, or without `bytes` never opens the file.
 */
export const disk = {
  files: new Map(),
  log: [],
  fault: null,
  /** As on Android 7, where a move is a copy and then a delete. */
  movesByCopying: false,
  /** The true time in milliseconds, whatever the phone's clock says. */
  now: 0,
  /** A new process, on a disk that holds these files. */
  start(files = disk.files, fault = null) {
    Object.assign(disk, { files: new Map(files), log: [], fault });
  },
  text: (name) => disk.files.get(name)?.toString(),
  /** The files after a power cut now: `ruin` gives what is left of each that was not yet at rest. */
  afterPowerCut(ruin) {
    const atRest = (content) => disk.now - (writtenAt.get(content) ?? -Infinity) > UNFLUSHED_MS;
    return [...disk.files].map(([name, content]) => [
      name,
      atRest(content) ? content : ruin(content),
    ]);
  },
};

/** Neither platform's write calls fsync, so a file stays in memory for a while. */
const UNFLUSHED_MS = 60_000;

/** By content, so that the time follows a file through a move and a restart. */
const writtenAt = new WeakMap();

function store(name, content) {
  disk.files.set(name, content);
  writtenAt.set(content, disk.now);
}

function fails(operation, size = 0) {
  const index = disk.log.push({ operation, size }) - 1;
  const { fault } = disk;
  if (!fault || index < fault.at) return false;
  if (index === fault.at || fault.kind === 'kill') return true;
  if (fault.kind === 'outage') return index < fault.until;
  return fault.kind === 'lasting' && operation === disk.log[fault.at].operation;
}

function perform(operation, existingName) {
  if (fails(operation)) throw new Error(`${operation} failed`);
  if (existingName && !disk.files.has(existingName)) throw new Error('path does not exist');
}

const strictUtf8 = new TextDecoder('utf-8', { fatal: true });

export class File {
  constructor(_directory, name) {
    this.name = name;
  }

  /** Neither platform throws here: a check that fails answers false. */
  get exists() {
    return !fails('exists') && disk.files.has(this.name);
  }

  bytesSync() {
    perform('read', this.name);
    return disk.files.get(this.name);
  }

  /** iOS refuses bytes that are not UTF-8. */
  textSync() {
    return strictUtf8.decode(this.bytesSync());
  }

  /** Empties the file, then fills it. */
  write(text) {
    const content = Buffer.from(text);
    if (!fails('write', content.length)) return store(this.name, content);
    const { at, kind, bytes } = disk.fault;
    const dead = kind === 'kill' && disk.log.length - 1 > at;
    if (!dead && bytes !== undefined) store(this.name, content.subarray(0, bytes));
    throw new Error('write failed');
  }

  delete() {
    perform('delete', this.name);
    disk.files.delete(this.name);
  }

  move(destination) {
    perform('move', this.name);
    if (disk.files.has(destination.name)) throw new Error('destination already exists');
    const content = disk.files.get(this.name);
    if (disk.movesByCopying) {
      destination.write(content);
      this.delete();
    } else {
      disk.files.set(destination.name, content);
      disk.files.delete(this.name);
    }
    this.name = destination.name;
  }
}

export const Paths = {
  document: {
    /** iOS throws when it cannot look, but Android answers with an empty list. */
    list() {
      if (fails('list')) return [];
      return [...disk.files.keys()].map((name) => new File(this, name));
    },
  },
};
