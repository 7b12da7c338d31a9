import { localDiagnostics } from '@/services/diagnostics/events';
import { openSaveStore } from '@/state/saveStore';
import { disk } from '@testing/fakeFileSystem';
import { aMistake, aPlayer, aResult, aSave } from '@testing/records';
import { NO_RECORDS, openStorage } from '..';
import { deviceMedium } from '../deviceMedium';
import { formatSave } from '../format';

jest.mock('expo-file-system', () => jest.requireActual('@testing/fakeFileSystem'));

const MAIN = 'subtraction-save.json';
const SPARE = 'subtraction-spare.json';

const mila = aPlayer({ name: 'Мила' });
const yuki = aPlayer({ id: 'yuki', name: 'ゆき🦓' });
const omar = aPlayer({ id: 'omar', name: 'عمر' });
const guest = aPlayer({ id: 'guest' });
const CLASS = { players: [mila, yuki], results: [aResult()], mistakes: [aMistake()] };
const NO_SCORES = { results: [], mistakes: [] };

const filesOf = (texts) => Object.entries(texts).map(([name, text]) => [name, Buffer.from(text)]);
const SAVED = filesOf({ [MAIN]: formatSave(CLASS), [SPARE]: formatSave(CLASS) });

const open = () => openStorage(deviceMedium);
const print = ({ players, results, mistakes }) => JSON.stringify([players, results, mistakes]);
const oneMore = (field, [record]) => ({ ...record, [field]: record[field] + 1 });

/** `act` changes storage itself. `play` makes the same change through the store. */
const CHANGES = [
  {
    name: 'the first savePlayer of a fresh install',
    files: [],
    before: NO_RECORDS,
    changed: { players: [omar] },
    act: (storage) => storage.savePlayer(omar),
    play: (store) => store.addPlayer(omar),
  },
  {
    name: 'savePlayer',
    changed: { players: [mila, yuki, omar] },
    act: (storage) => storage.savePlayer(omar),
    play: (store) => store.addPlayer(omar),
  },
  {
    name: 'deletePlayer',
    changed: { players: [yuki], ...NO_SCORES },
    act: (storage) => storage.deletePlayer('mila'),
    removed: '"mila"',
  },
  {
    name: 'resetScores',
    changed: NO_SCORES,
    act: (storage) => storage.resetScores('mila'),
    removed: '"playerId":"mila"',
  },
  {
    name: 'saveResult',
    changed: { results: [aResult({ attempts: 2 })] },
    act: (storage) => storage.saveResult(aResult({ attempts: 2 })),
    play: (store) => store.saveResult('mila', (results) => oneMore('attempts', results)),
  },
  {
    name: 'upsertMistake',
    changed: { mistakes: [aMistake({ wrongCount: 2 })] },
    act: (storage) => storage.upsertMistake(aMistake({ wrongCount: 2 })),
    play: (store) => store.saveMistake('mila', (mistakes) => oneMore('wrongCount', mistakes)),
  },
].map(({ files = SAVED, before = CLASS, changed, act, play = act, ...rest }) => {
  return { files, before, after: { ...before, ...changed }, act, play, ...rest };
});

const everyByte = (size) => Array.from({ length: size + 1 }, (_, bytes) => bytes);
const someBytes = (size) => [0, size >> 1, size - 1, size];
const halfway = (size) => [size >> 1];
const everySeventh = (size) => everyByte(size).filter((bytes) => bytes % 7 === 0);

/** A fault at each operation that `act` performs, and at each chosen byte of each write. */
function faultsIn(files, act, kind, cuts) {
  disk.start(files);
  act();
  return disk.log.flatMap(({ operation, size }, at) =>
    [undefined, ...(operation === 'write' ? cuts(size) : [])].map((bytes) => ({ at, kind, bytes })),
  );
}

/** Runs `act` under a fault. Returns the files that are left, and what it returned, if it did. */
function suffer(files, act, fault) {
  disk.start(files, fault);
  try {
    return { answer: act(), left: disk.files };
  } catch {
    return { left: disk.files };
  }
}

let tried = 0;

/** Restarts on these files. Plain checks, as `expect` is too slow for this many. */
function checkRestart(files, allowed, { after, removed } = {}, ...faults) {
  const check = (holds, rule) => {
    if (!holds) throw new Error(`Not true after ${JSON.stringify(faults)}: ${rule}`);
  };
  tried += 1;
  disk.start(files);
  const spare = disk.text(SPARE) ?? '';
  const storage = open();
  const loaded = storage.loadAll();
  const state = print(loaded);
  check(allowed.map(print).includes(state), `an allowed state loads (found ${state})`);
  if (removed && state === print(after)) {
    const spares = spare + disk.text(SPARE);
    check(!spares.includes(removed), 'the spare holds nothing that was removed');
  }
  storage.savePlayer(guest);
  const next = print({ ...loaded, players: [...loaded.players, guest] });
  check(print(open().loadAll()) === next, 'it can save again');
}

describe.each(CHANGES)('$name', (change) => {
  const { files, before, after } = change;
  const act = () => change.act(open());
  const play = () => {
    const store = openSaveStore(open(), localDiagnostics([]));
    return { saved: change.play(store), shown: store.getState() };
  };

  test.each(['once', 'lasting'])('a failure (%s) leaves the old or the new state', (kind) => {
    for (const fault of faultsIn(files, act, kind, someBytes)) {
      const { answer, left } = suffer(files, act, fault);
      checkRestart(left, answer ? [after] : [before, after], change, fault);
    }
  });

  test('through the store, one failure loses nothing and counts nothing twice', () => {
    for (const fault of faultsIn(files, play, 'once', someBytes)) {
      const { answer, left } = suffer(files, play, fault);
      expect([fault, answer.saved, print(answer.shown)]).toEqual([fault, true, print(after)]);
      checkRestart(left, [after], change, fault);
    }
  });

  test('through the store, a lasting failure shows nothing that a restart would lose', () => {
    for (const fault of faultsIn(files, play, 'lasting', someBytes)) {
      const { answer, left } = suffer(files, play, fault);
      const { saved, shown } = answer;
      const allowed = saved || print(shown) === print(after) ? [after] : [before, after];
      checkRestart(left, allowed, change, fault);
    }
  });

  test('a kill at any operation or byte leaves the old or the new state', () => {
    for (const fault of faultsIn(files, act, 'kill', everyByte)) {
      checkRestart(suffer(files, act, fault).left, [before, after], change, fault);
    }
  });

  test('a second kill at any point of the recovery changes nothing', () => {
    const recover = () => open().loadAll();
    for (const first of faultsIn(files, act, 'kill', halfway)) {
      const { left } = suffer(files, act, first);
      const recovered = suffer(left, recover, null).answer;
      for (const second of faultsIn(left, recover, 'kill', everyByte)) {
        checkRestart(suffer(left, recover, second).left, [recovered], change, first, second);
      }
    }
  });
});

describe('the repair of a save that was damaged from outside', () => {
  // Not escaped to ASCII, so that a cut can fall inside a character.
  const oneBad = JSON.stringify(aSave({ ...CLASS, results: [aResult(), { level: 'x' }] }));
  const cut = Buffer.from(oneBad).subarray(0, Buffer.from(oneBad).indexOf('Мила') + 1);
  const recover = () => open().loadAll();

  test.each([
    ['a bad record in both copies', { [MAIN]: oneBad, [SPARE]: oneBad }],
    ['a bad record, and no spare', { [MAIN]: oneBad }],
    ['a bad record in the only usable copy, the spare', { [MAIN]: '{"vers', [SPARE]: oneBad }],
    ['a main copy that is not UTF-8', { [MAIN]: cut, [SPARE]: formatSave(CLASS) }],
  ])('with %s, no kill or failure loses a sound record', (_, texts) => {
    const files = filesOf(texts);
    const faults = [
      ...faultsIn(files, recover, 'kill', everySeventh),
      ...faultsIn(files, recover, 'once', someBytes),
      ...faultsIn(files, recover, 'lasting', someBytes),
    ];
    for (const fault of faults)
      checkRestart(suffer(files, recover, fault).left, [CLASS], {}, fault);
  });
});

test('files that cannot be seen are not taken for a fresh install', () => {
  disk.start(SAVED, { at: 0, kind: 'lasting' });
  expect(open().loadAll()).toMatchObject(CLASS);
  disk.start(SAVED, { at: 0, kind: 'kill' });
  expect(open().loadAll().trouble).toBe('unreadable');
});

// Counts the tests above, so it holds only when the whole file runs.
test('the faults tried are as many as docs/storage.md says', () => {
  expect(tried).toBe(10447);
});
