import { disk } from '@testing/fakeFileSystem';
import { aMistake, aPlayer, aResult } from '@testing/records';
import FIRST_RELEASE from '../../../../e2e/fixtures/device-v1.json';
import { openStorage } from '..';
import { deviceMedium } from '../deviceMedium';
import { tryTo } from '../medium';

jest.mock('expo-file-system', () => jest.requireActual('@testing/fakeFileSystem'));

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const DAY = 24 * 60 * MINUTE;
/** The time from one change to the next. */
const STEP = 10 * SECOND;

const RUINS = {
  emptied: () => Buffer.alloc(0),
  cut: (content) => content.subarray(0, content.length >> 1),
  zeroFilled: (content) => Buffer.alloc(content.length),
};

let clockError;
beforeEach(() => {
  clockError = Date.UTC(2027, 0, 6);
  jest.spyOn(Date, 'now').mockImplementation(() => disk.now + clockError);
});
afterEach(() => jest.restoreAllMocks());

function start(files) {
  disk.start(files);
  const storage = openStorage(deviceMedium);
  return { storage, loaded: storage.loadAll() };
}

/** What a start would load after a power cut now, in each of its forms. The disk is left alone. */
function afterPowerCuts() {
  const { files } = disk;
  const ruined = Object.values(RUINS).map(disk.afterPowerCut);
  const answers = ruined.map((left) => start(left).loaded);
  disk.start(files);
  return answers;
}

/** A class that was set up yesterday. Mila's one mistake counts the changes since. */
function classroom() {
  const players = ['mila', 'omar', 'yuki'].map((id) => aPlayer({ id, name: id }));
  let { storage } = start([]);
  players.forEach(storage.savePlayer);
  storage.saveResult(aResult({ playerId: 'yuki' }));
  disk.now += DAY;
  ({ storage } = start());
  disk.now += DAY;
  let misses = 0;
  let worstLoss = 0;
  const miss = () => storage.upsertMistake(aMistake({ wrongCount: ++misses }));

  return {
    miss,
    restart: () => void ({ storage } = start()),
    /** Plays on, and tries a power cut after every change. */
    play(duration) {
      for (let played = 0; played < duration; played += STEP) {
        disk.now += STEP;
        miss();
        for (const loaded of afterPowerCuts()) {
          expect(loaded).toMatchObject({ players, results: [{ playerId: 'yuki' }] });
          worstLoss = Math.max(worstLoss, (misses - (loaded.mistakes[0]?.wrongCount ?? 0)) * STEP);
        }
      }
    },
    /** Goes on from what a real power cut leaves. */
    cutPower() {
      const restarted = start(disk.afterPowerCut(RUINS.emptied));
      storage = restarted.storage;
      misses = restarted.loaded.mistakes[0]?.wrongCount ?? 0;
    },
    worstLoss: () => worstLoss,
  };
}

/** In minutes of play. */
const expectWorstLoss = (room, minutes) =>
  expect(room.worstLoss()).toBeLessThanOrEqual(minutes * MINUTE);

test('in a long sitting, a power cut costs at most five minutes of play', () => {
  const room = classroom();
  room.play(90 * MINUTE);
  expectWorstLoss(room, 5);
});

test.each([0.5, 3, 4.5, 7])('over days of %s minutes each, it costs no more', (minutes) => {
  const room = classroom();
  for (let day = 0; day < 12; day++) {
    room.restart();
    room.play(minutes * MINUTE);
    disk.now += DAY;
  }
  expectWorstLoss(room, 5);
});

test('with the app restarted after every change, it costs no more', () => {
  const room = classroom();
  for (let played = 0; played < 20 * MINUTE; played += STEP) {
    room.restart();
    room.play(STEP);
  }
  expectWorstLoss(room, 5);
});

test('on a disk with room for only two snapshots, it costs no more', () => {
  const { write } = deviceMedium;
  const snapshots = (except) =>
    [...disk.files.keys()].filter((name) => /snapshot/.test(name) && name !== except);
  jest.spyOn(deviceMedium, 'write').mockImplementation((name, text) => {
    if (/snapshot/.test(name) && snapshots(`${name}.json`).length >= 2) throw new Error('Full');
    write(name, text);
  });
  const room = classroom();
  room.play(20 * MINUTE);
  expect(snapshots()).toHaveLength(2);
  expectWorstLoss(room, 5);
});

test('cut off or gone from the disk mid-game, every file is written back from memory', () => {
  const room = classroom();
  room.play(MINUTE);
  for (const ruin of [
    (name) => disk.files.set(name, Buffer.from('{')),
    (name) => disk.files.delete(name),
  ]) {
    [...disk.files.keys()].forEach(ruin);
    room.miss();
  }
  expect(start().loaded).toMatchObject({ players: [{}, {}, {}], mistakes: [{ wrongCount: 8 }] });
});

test('a second power cut soon after the first takes no player', () => {
  for (let before = STEP; before <= 9 * MINUTE; before += STEP) {
    const room = classroom();
    room.play(before);
    room.cutPower();
    room.cutPower();
    room.play(STEP);
  }
});

describe.each([
  ['back a year', -365 * DAY],
  ['back an hour', -60 * MINUTE],
  ['back just under four minutes', -4 * MINUTE + STEP],
  ['back a minute', -MINUTE],
  ['forward a day', DAY],
])('with the clock set %s', (_, change) => {
  test('at any moment of a sitting, a power cut costs at most nine minutes', () => {
    for (let before = STEP; before <= 4.5 * MINUTE; before += STEP) {
      const room = classroom();
      room.play(before);
      clockError += change;
      room.play(10 * MINUTE);
      expectWorstLoss(room, 9);
    }
  });

  test('before each short day, it costs no more', () => {
    const room = classroom();
    for (let day = 0; day < 12; day++) {
      clockError += change;
      room.restart();
      room.play(3 * MINUTE);
      disk.now += DAY;
    }
    expectWorstLoss(room, 9);
  });
});

const holdingAllOf = ({ players, results, mistakes }) =>
  expect.objectContaining({
    players: expect.arrayContaining(players),
    results: expect.arrayContaining(results),
    mistakes: expect.arrayContaining(mistakes),
  });

test.each([
  ['deletePlayer', 'kill'],
  ['deletePlayer', 'lasting'],
  ['resetScores', 'kill'],
  ['resetScores', 'lasting'],
])('a day after %s met a fault (%s), a power cut neither loses nor undoes', (removal, kind) => {
  classroom().miss();
  disk.now += DAY;
  const { files } = disk;
  function remove(fault) {
    const { storage } = start(files);
    Object.assign(disk, { log: [], fault });
    tryTo(() => storage[removal]('mila'));
    if (kind === 'lasting') storage.loadAll();
    disk.fault = null;
    return storage;
  }

  remove(null);
  for (const at of [...disk.log.keys()]) {
    const running = remove({ at, kind, bytes: 40 });
    disk.now += DAY;
    const storage = kind === 'kill' ? start().storage : running;
    const { players, mistakes } = storage.loadAll();
    storage.saveResult(aResult({ playerId: 'omar' }));
    for (const loaded of afterPowerCuts()) {
      expect([at, loaded.players, loaded.mistakes]).toEqual([at, players, mistakes]);
    }
  }
});

describe('on a device that the first release saved to', () => {
  const files = Object.entries(FIRST_RELEASE).map(([name, text]) => [
    `${name}.json`,
    Buffer.from(text),
  ]);
  const without = (name) => files.filter(([other]) => other !== name);
  const { version, ...records } = JSON.parse(FIRST_RELEASE['subtraction-save']);
  const [mila, sasha] = records.players;

  test.each([
    ['with all its files', files],
    ['from the main copy alone', without('subtraction-spare.json')],
    ['from the spare alone', without('subtraction-save.json')],
  ])('the save opens whole %s', (_, left) => {
    expect(start(left).loaded).toEqual({ ...records, blocked: null, loss: null });
  });

  const STATES = {
    whole: (text) => text,
    missing: () => undefined,
    empty: (text) => text.subarray(0, 0),
    'cut in half': RUINS.cut,
    'short by a character': (text) => text.subarray(0, -1),
    'holed early': (text) => Buffer.from(text).fill(0, 40, 60),
    'holed late': (text) => Buffer.from(text).fill(0, text.length - 60),
  };
  const pairs = Object.keys(STATES).flatMap((main) =>
    Object.keys(STATES).map((spare) => [main, spare]),
  );

  test.each(pairs)(
    'with the main copy %s and the spare %s, a power cut loses nothing from before the update',
    (main, spare) => {
      const ruins = { 'subtraction-save.json': main, 'subtraction-spare.json': spare };
      const left = files
        .map(([name, text]) => [name, STATES[ruins[name] ?? 'whole'](text)])
        .filter(([, text]) => text);
      const { storage, loaded } = start(left);
      const expectAllSafe = () => {
        for (const after of afterPowerCuts()) expect(after).toEqual(holdingAllOf(loaded));
      };
      expectAllSafe();
      for (let misses = 1; misses <= 12; misses++) {
        storage.upsertMistake(aMistake({ playerId: sasha.id, taskKey: '9-1', wrongCount: misses }));
        expectAllSafe();
        disk.now += 3 * STEP;
      }
      expect([...disk.files.keys()].join()).not.toContain('-old-');
    },
  );

  test('nor does it if any one operation of the first start fails', () => {
    start(files);
    for (const at of [...disk.log.keys()]) {
      disk.start(files, { at, kind: 'once', bytes: 40 });
      const storage = openStorage(deviceMedium);
      storage.loadAll();
      disk.fault = null;
      storage.upsertMistake(aMistake({ playerId: mila.id, taskKey: '9-1' }));
      for (const after of afterPowerCuts())
        expect([at, after]).toEqual([at, holdingAllOf(records)]);
    }
  });

  test.each([
    ['deletePlayer', 'Mila', [sasha]],
    ['resetScores', `"playerId":"${mila.id}"`, [mila, sasha]],
  ])(
    '%s leaves nothing in any file, and a power cut undoes none of it',
    (removal, removed, players) => {
      start(files).storage[removal](mila.id);
      expect([...disk.files.values()].join()).not.toContain(removed);

      disk.now += MINUTE + SECOND;
      start().storage.savePlayer(sasha);
      const results = records.results.filter(({ playerId }) => playerId === sasha.id);
      for (const loaded of afterPowerCuts()) expect(loaded).toMatchObject({ players, results });
    },
  );
});
