import { aMistake, aPlayer, aResult, aSave } from '@testing/records';
import { NO_RECORDS, openStorage } from '..';
import { failingMedium, memoryMedium } from '@testing/media';

const MAIN = 'subtraction-save';
const SPARE = 'subtraction-spare';
const aside = (slot) => `subtraction-damaged-${slot}`;

const omar = aPlayer({ id: 'omar', name: 'Omar' });
const CLASS = { players: [aPlayer(), omar], results: [aResult()], mistakes: [aMistake()] };
const saveText = (fields) => JSON.stringify(aSave({ ...CLASS, ...fields }));
const WHOLE = saveText();
const CUT = WHOLE.slice(0, -9);

function device(initial, adapt = (medium) => medium) {
  const texts = new Map(Object.entries(initial));
  const storage = openStorage(adapt(memoryMedium(texts)));
  return { texts, storage, held: () => Object.fromEntries(texts) };
}

const failingReads = (medium) => ({
  ...medium,
  read() {
    throw new Error('The read failed');
  },
});

function expectNoChangeAllowed(storage) {
  expect(() => storage.savePlayer(omar)).toThrow();
  expect(() => storage.deletePlayer('mila')).toThrow();
  expect(() => storage.saveResult(aResult())).toThrow();
  expect(() => storage.upsertMistake(aMistake())).toThrow();
  expect(() => storage.resetScores('mila')).toThrow();
  expect(() => storage.eraseDamaged()).toThrow();
}

test.each([
  ['a fresh install', {}, NO_RECORDS],
  ['a whole save', { [MAIN]: WHOLE }, CLASS],
  ['a save with an unknown field', { [MAIN]: saveText({ extra: 1 }) }, CLASS],
])('%s loads with no trouble and no write', (_, initial, records) => {
  const { storage, held } = device(initial);
  expect(storage.loadAll()).toEqual({ ...records, trouble: null, keptAside: false });
  expect(held()).toEqual(initial);
});

test('a missing main copy is restored from the spare', () => {
  const { storage, texts } = device({ [SPARE]: WHOLE });
  expect(storage.loadAll()).toMatchObject({ ...CLASS, trouble: null });
  expect(texts.get(MAIN)).toBe(WHOLE);
});

describe.each([CUT, '', 'null', '[]', '7', '{}', '{"version":1,"players":{}}', '\0ü'])(
  'the unusable text %#',
  (text) => {
    test('gives way to the spare, and is kept aside exactly', () => {
      const { storage, held } = device({ [MAIN]: text, [SPARE]: WHOLE });
      expect(storage.loadAll()).toEqual({ ...CLASS, trouble: 'damaged', keptAside: true });
      expect(held()).toEqual({ [MAIN]: WHOLE, [SPARE]: WHOLE, [aside(1)]: text });
      expect(storage.loadAll()).toMatchObject({ trouble: null, keptAside: true });
    });

    test('with no spare, is kept aside before anything is saved', () => {
      const { storage, texts } = device({ [MAIN]: text });
      expect(storage.savePlayer(omar).players).toEqual([omar]);
      expect(texts.get(aside(1))).toBe(text);
    });
  },
);

test.each([
  ['players', null],
  ['players', aPlayer({ id: 7 })],
  ['players', aPlayer({ id: 'x', name: '' })],
  ['results', 'result'],
  ['results', aResult({ level: 9 })],
  ['results', aResult({ game: 2, stars: 4 })],
  ['results', aResult({ game: 2, bestScore: '100' })],
  ['results', aResult({ game: 2, attempts: 1.5 })],
  ['results', aResult({ playerId: 'nobody' })],
  ['mistakes', aMistake({ taskKey: '3-3' })],
  ['mistakes', aMistake({ taskKey: '5-1', wrongCount: 0 })],
  ['mistakes', aMistake()],
])('one bad record costs no other: %s %#', (list, bad) => {
  const text = saveText({ [list]: [bad, ...CLASS[list]] });
  const { storage, texts } = device({ [MAIN]: text });
  expect(storage.loadAll()).toEqual({ ...CLASS, trouble: 'damaged', keptAside: true });
  expect(texts.get(aside(1))).toBe(text);
});

test('a bad setting or seen count is mended, and the record stays', () => {
  const players = [aPlayer({ avatar: 'yak', tasksPerGame: 99, repeats: 3 }), omar];
  const { storage } = device({ [MAIN]: saveText({ players, results: [aResult({ seen: 1 })] }) });
  expect(storage.loadAll()).toMatchObject({ ...CLASS, players: [omar, aPlayer({ repeats: 3 })] });
});

test('a sound record in the spare is preferred to a mended one', () => {
  const cat = aPlayer({ avatar: 'cat' });
  const { storage } = device({
    [MAIN]: saveText({ players: [aPlayer({ avatar: 'yak' }), omar] }),
    [SPARE]: saveText({ players: [cat, omar] }),
  });
  expect(storage.loadAll().players).toContainEqual(cat);
});

test.each([
  ['the main copy', { [MAIN]: '{"version":2}', [SPARE]: WHOLE }],
  ['the spare of a cut-off save', { [MAIN]: CUT, [SPARE]: '{"version":2}' }],
])('a newer version in %s is left untouched', (_, initial) => {
  const { storage, held } = device({ ...initial, [aside(1)]: CUT });
  expect(storage.loadAll().trouble).toBe('newer');
  expectNoChangeAllowed(storage);
  expect(held()).toEqual({ ...initial, [aside(1)]: CUT });
});

test('a read that fails is no fresh install', () => {
  const { storage, held } = device({ [MAIN]: WHOLE }, failingReads);
  expect(storage.loadAll().trouble).toBe('unreadable');
  expectNoChangeAllowed(storage);
  expect(held()).toEqual({ [MAIN]: WHOLE });
});

test('each damaged text is kept once, and never overwritten', () => {
  const { storage, texts, held } = device({ [SPARE]: WHOLE });
  for (const text of [CUT, 'other', CUT]) {
    texts.set(MAIN, text);
    storage.resetScores('omar');
  }
  expect(held()).toEqual({ [MAIN]: WHOLE, [SPARE]: WHOLE, [aside(1)]: CUT, [aside(2)]: 'other' });
});

test('a damaged text that cannot be set aside stays where it is', () => {
  const initial = { [MAIN]: CUT, [SPARE]: WHOLE };
  const { storage, held } = device(initial, (medium) => failingMedium(medium, 2));
  expect(storage.loadAll()).toMatchObject({ ...CLASS, trouble: 'damaged' });
  expect(() => storage.savePlayer(omar)).toThrow();
  expect(held()).toEqual(initial);
});

test('past its limit the spare gives way, and it returns when the save shrinks', () => {
  const { storage, texts } = device({ [MAIN]: WHOLE }, (medium) => ({
    ...medium,
    spareLimit: WHOLE.length,
  }));
  storage.savePlayer(omar);
  expect(texts.get(SPARE)).toBe(WHOLE);
  storage.saveResult(aResult({ game: 2 }));
  expect(texts.has(SPARE)).toBe(false);
  storage.deletePlayer('mila');
  expect(texts.get(SPARE)).toBe(texts.get(MAIN));
});

test('eraseDamaged leaves no damaged text, set aside or not, and every record', () => {
  const { storage, held } = device({ [MAIN]: CUT, [SPARE]: WHOLE, [aside(1)]: '', [aside(2)]: '' });
  expect(storage.eraseDamaged()).toEqual(CLASS);
  expect(held()).toEqual({ [MAIN]: WHOLE, [SPARE]: WHOLE });
});
