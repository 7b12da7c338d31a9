import { localDiagnostics } from '@/services/diagnostics/events';
import { openSaveStore } from '@/state/saveStore';
import { disk, File, Paths } from '@testing/fakeFileSystem';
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
const open = () => openStorage(deviceMedium);

// Every copy, as a start leaves them.
disk.start(filesOf({ [MAIN]: formatSave(CLASS) }));
open().loadAll();
const SAVED = [...disk.files];
const WITH_DAMAGED = [
  ...SAVED,
  ...filesOf({ 'subtraction-damaged-1.json': formatSave(CLASS).slice(1) }),
];

// Each snapshot's turn has come, so that the faults strike its write too.
jest.useFakeTimers({ now: Date.now() + 3_600_000 });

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
    files: WITH_DAMAGED,
    changed: { players: [yuki], ...NO_SCORES },
    act: (storage) => storage.deletePlayer('mila'),
    removed: '"mila"',
  },
  {
    name: 'resetScores',
    files: WITH_DAMAGED,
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

/** Restarts on these files. Plain checks, as `expect` is too slow for this many. */
function checkRestart(files, allowed, { after, removed } = {}, ...faults) {
  const check = (holds, rule) => {
    if (!holds) throw new Error(`Not true after ${JSON.stringify(faults)}: ${rule}`);
  };
  disk.start(files);
  const texts = [...files.values()].join();
  const storage = open();
  const loaded = storage.loadAll();
  const state = print(loaded);
  check(allowed.map(print).includes(state), `an allowed state loads (found ${state})`);
  if (removed && state === print(after)) {
    const all = texts + [...disk.files.values()].join();
    check(!all.includes(removed), 'no file holds what was removed');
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

  test.each(['once', 'lasting'])('a failure (%s) throws only if the old state holds', (kind) => {
    for (const fault of faultsIn(files, act, kind, someBytes)) {
      const { answer, left } = suffer(files, act, fault);
      checkRestart(left, [answer ? after : before], change, fault);
    }
  });

  test('through the store, one failure loses nothing and counts nothing twice', () => {
    for (const fault of faultsIn(files, play, 'once', someBytes)) {
      const { answer, left } = suffer(files, play, fault);
      expect([fault, answer.saved, print(answer.shown)]).toEqual([fault, true, print(after)]);
      checkRestart(left, [after], change, fault);
    }
  });

  test('through the store, what is reported after a lasting failure is what holds', () => {
    for (const fault of faultsIn(files, play, 'lasting', someBytes)) {
      const { answer, left } = suffer(files, play, fault);
      const { saved, shown } = answer;
      const reported = saved ? after : before;
      if (!shown.blocked) expect([fault, print(shown)]).toEqual([fault, print(reported)]);
      checkRestart(left, [reported], change, fault);
    }
  });

  test('through the store, an outage of the disk counts nothing twice', () => {
    for (const { at } of faultsIn(files, play, 'outage', () => [])) {
      for (const length of [2, 3, 5, 8, 13, 21]) {
        const fault = { at, kind: 'outage', until: at + length };
        const { answer, left } = suffer(files, play, fault);
        checkRestart(left, answer.saved ? [after] : [before, after], change, fault);
      }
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

describe.each([
  ['a rename', false],
  ['a copy and a delete, as on Android 7', true],
])('a start with no snapshot, where a move is %s', (_, movesByCopying) => {
  beforeEach(() => jest.replaceProperty(disk, 'movesByCopying', movesByCopying));
  afterEach(() => jest.restoreAllMocks());

  const whole = formatSave(CLASS);
  const stale = formatSave({ ...CLASS, mistakes: [] });
  const holed = (field) => whole.replace(field, '\0'.repeat(field.length));
  // Not escaped to ASCII, so that a cut can fall inside a character.
  const oneBad = JSON.stringify(aSave({ ...CLASS, results: [aResult(), { level: 'x' }] }));
  const cut = Buffer.from(oneBad).subarray(0, Buffer.from(oneBad).indexOf('Мила') + 1);
  const recover = () => open().loadAll();

  test.each([
    ['both copies whole', { [MAIN]: whole, [SPARE]: whole }],
    ['the main copy alone', { [MAIN]: whole }],
    ['the spare alone', { [SPARE]: whole }],
    ['both copies cut', { [MAIN]: whole.slice(0, -99), [SPARE]: whole.slice(0, -1) }],
    ['a different hole in each copy', { [MAIN]: holed('"stars"'), [SPARE]: holed('"taskKey"') }],
    [
      'a hole in the main copy and a spare that is behind',
      { [MAIN]: holed('"stars"'), [SPARE]: stale },
    ],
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

test('a repair that fails loses no record that is newer than the snapshots', () => {
  const played = { results: [aResult({ attempts: 2 })], mistakes: [aMistake({ wrongCount: 2 })] };
  const text = formatSave({ ...CLASS, ...played });
  const holed = { [MAIN]: text.replace('"stars"', ''), [SPARE]: text.replace('"taskKey"', '') };
  const files = [...SAVED, ...filesOf(holed)];
  const recover = () => open().loadAll();
  for (const kind of ['kill', 'lasting']) {
    for (const fault of faultsIn(files, recover, kind, someBytes)) {
      checkRestart(suffer(files, recover, fault).left, [{ ...CLASS, ...played }], {}, fault);
    }
  }
});

test('files that cannot be seen are not taken for a fresh install', () => {
  disk.start(SAVED, { at: 0, kind: 'lasting' });
  expect(open().loadAll()).toMatchObject(CLASS);
  disk.start(SAVED, { at: 0, kind: 'kill' });
  expect(open().loadAll().blocked).toBe('unreadable');
});

test('a directory that lists as empty but takes writes is not written over', () => {
  disk.start(SAVED);
  jest.spyOn(File.prototype, 'exists', 'get').mockReturnValue(false);
  jest.spyOn(Paths.document, 'list').mockReturnValue([]);
  const saved = openSaveStore(open(), localDiagnostics([])).addPlayer(omar);
  jest.restoreAllMocks();
  expect(saved).toBe(false);
  checkRestart(disk.files, [CLASS]);
});

test('a start that cannot see the files, for any stretch of time, writes over none', () => {
  const addOmar = () => openSaveStore(open(), localDiagnostics([])).addPlayer(omar);
  const withOmar = { ...CLASS, players: [mila, yuki, omar] };
  for (let until = 1; until < 100; until++) {
    const fault = { at: 0, kind: 'outage', until };
    const { answer, left } = suffer(SAVED, addOmar, fault);
    checkRestart(left, [answer ? withOmar : CLASS], {}, fault);
  }
});

test('a spare that a full disk removed is back after a start', () => {
  const miss = () => open().upsertMistake(aMistake({ wrongCount: 2 }));
  const [fullDisk] = faultsIn(SAVED, miss, 'lasting', halfway).filter(({ bytes }) => bytes);
  const { left } = suffer(SAVED, miss, fullDisk);
  expect(left.has(SPARE)).toBe(false);
  disk.start(left);
  open().loadAll();
  expect(disk.text(SPARE)).toBe(formatSave(CLASS));
});

test.each(SAVED.map(([name]) => name).filter((name) => !name.includes('-old-')))(
  'a start mends %s when it is missing, cut off or zero-filled',
  (name) => {
    const whole = new Map(SAVED).get(name);
    const others = SAVED.filter(([other]) => other !== name);
    for (const ruined of [
      [],
      [[name, whole.subarray(0, -1)]],
      [[name, Buffer.alloc(whole.length)]],
    ]) {
      disk.start([...others, ...ruined]);
      expect(open().loadAll()).toMatchObject(CLASS);
      expect(JSON.parse(disk.text(name))).toMatchObject(CLASS);
    }
  },
);
