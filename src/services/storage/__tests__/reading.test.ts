import { failingMedium, memoryMedium } from '@testing/media';
import { aMistake, aPlayer, aResult, aSave, upTo } from '@testing/records';
import { NO_RECORDS, openStorage } from '..';
import { formatSave } from '../format';
import { PLAYER } from '../schema';

const MAIN = 'subtraction-save';
const SPARE = 'subtraction-spare';
const aside = (slot) => `subtraction-damaged-${slot}`;

const omar = aPlayer({ id: 'omar', name: 'Omar' });
const CLASS = { players: [aPlayer(), omar], results: [aResult()], mistakes: [aMistake()] };
const saveText = (fields) => JSON.stringify(aSave({ ...CLASS, ...fields }));
const WHOLE = saveText();
const CUT = WHOLE.slice(0, -9);
const BOTH_WHOLE = { [MAIN]: WHOLE, [SPARE]: WHOLE };

function device(initial, adapt = (medium) => medium) {
  const texts = new Map(Object.entries(initial));
  const storage = openStorage(adapt(memoryMedium(texts), texts));
  return { texts, storage, held: () => Object.fromEntries(texts) };
}

const loaded = (records, loss = null) => ({ ...records, blocked: null, loss });

function expectNoChangeAllowed(storage) {
  expect(() => storage.savePlayer(omar)).toThrow();
  expect(() => storage.deletePlayer('mila')).toThrow();
  expect(() => storage.saveResult(aResult())).toThrow();
  expect(() => storage.upsertMistake(aMistake())).toThrow();
  expect(() => storage.resetScores('mila')).toThrow();
}

describe('a sound save', () => {
  test('a fresh install loads with no alarm and no write', () => {
    const { storage, held } = device({});
    expect([storage.loadAll(), held()]).toEqual([loaded(NO_RECORDS), {}]);
  });

  test.each([
    ['as it is written', WHOLE],
    ['with an unknown field', saveText({ extra: 1 })],
    ['after a byte order mark', `\ufeff${WHOLE}`],
    ['laid out by an editor', `${JSON.stringify(aSave(CLASS), null, 2)}\r\n`],
  ])('%s, it loads with no alarm and no write', (_, text) => {
    const initial = { [MAIN]: text, [SPARE]: text };
    const { storage, held } = device(initial);
    expect([storage.loadAll(), held()]).toEqual([loaded(CLASS), initial]);
  });

  test.each([MAIN, SPARE])('with only %s, a start makes the other, with no alarm', (name) => {
    const { storage, held } = device({ [name]: WHOLE });
    expect([storage.loadAll(), held()]).toEqual([loaded(CLASS), BOTH_WHOLE]);
  });

  test('a setting that is newer than the save is filled in, with no alarm', () => {
    jest.replaceProperty(PLAYER, 'checks', { ...PLAYER.checks, sound: (on) => on === true });
    jest.replaceProperty(PLAYER, 'defaults', { ...PLAYER.defaults, sound: true });
    const { storage, held } = device(BOTH_WHOLE);
    const answer = storage.loadAll();
    jest.restoreAllMocks();
    const players = CLASS.players.map((player) => ({ ...player, sound: true }));
    expect([answer, held()]).toEqual([loaded({ ...CLASS, players }), BOTH_WHOLE]);
  });
});

describe('a bad field', () => {
  const VITAL = ['id', 'playerId', 'level', 'game', 'stars', 'taskKey'];
  const fields = Object.entries(CLASS).flatMap(([list, records]) =>
    Object.keys(records[0]).map((field) => [list, field]),
  );
  const withField = (list, field, value) =>
    saveText({ [list]: [...CLASS[list].slice(0, -1), { ...CLASS[list].at(-1), [field]: value }] });

  test.each(fields)(
    '%s: %s costs the record only if it says who, what or the stars',
    (list, field) => {
      const vital = VITAL.includes(field);
      const count = CLASS[list].length - (vital ? 1 : 0);
      for (const value of [undefined, '', null, -1, 1.5, []]) {
        const answer = device({ [MAIN]: withField(list, field, value) }).storage.loadAll();
        expect([value, answer[list].length]).toEqual([value, count]);
        expect(device({ [MAIN]: formatSave(answer) }).storage.loadAll().loss).toBe(null);
        if (value === undefined) expect(answer.loss).toBe(vital ? 'some' : null);
      }
    },
  );

  test('is mended alone', () => {
    const players = [aPlayer({ avatar: 'yak', tasksPerGame: 99, repeats: 3 }), omar];
    const { storage } = device({ [MAIN]: saveText({ players }) });
    expect(storage.loadAll().players).toEqual([aPlayer({ repeats: 3 }), omar]);
  });

  test.each(fields.filter(([, field]) => !VITAL.includes(field) || field === 'stars'))(
    '%s: %s is taken from the spare if that has it',
    (list, field) => {
      const { storage, held } = device({ [MAIN]: withField(list, field, []), [SPARE]: WHOLE });
      expect([storage.loadAll(), held()]).toEqual([loaded(CLASS, 'none'), BOTH_WHOLE]);
    },
  );
});

describe.each([
  ['alone', {}],
  ['beside a spare that lacks it', { [SPARE]: WHOLE }],
])('a bad record %s costs no other, and is kept aside', (_, others) => {
  test.each([
    ['players', null],
    ['players', aPlayer({ id: 7 })],
    ['results', 'result'],
    ['results', aResult({ level: 9 })],
    ['results', aResult({ game: 10 })],
    ['results', aResult({ game: 2, stars: 4 })],
    ['results', aResult({ playerId: 'nobody' })],
    ['mistakes', aMistake({ taskKey: '3-3' })],
  ])('%s %#', (list, bad) => {
    const text = saveText({ [list]: [bad, ...CLASS[list]] });
    const { storage, held } = device({ [MAIN]: text, ...others });
    expect(storage.loadAll()).toEqual(loaded(CLASS, 'some'));
    expect(held()).toEqual({ ...BOTH_WHOLE, [aside(1)]: text });
  });
});

describe.each(['', 'null', '[]', '7', '{}', '{"version":1,"players":{}}', '\0ü'])(
  'the unusable text %j',
  (text) => {
    test('gives way to the spare, and is not kept', () => {
      const { storage, held } = device({ [MAIN]: text, [SPARE]: WHOLE });
      expect([storage.loadAll(), held()]).toEqual([loaded(CLASS, 'none'), BOTH_WHOLE]);
      expect(storage.loadAll()).toEqual(loaded(CLASS));
    });

    test('with no spare, is told at every start, and kept aside unless it is empty', () => {
      const { storage, texts, held } = device({ [MAIN]: text });
      expect(storage.loadAll()).toEqual(loaded(NO_RECORDS, 'all'));
      expect(device(held()).storage.loadAll().loss).toBe('all');
      expect(storage.savePlayer(omar).players).toEqual([omar]);
      expect(texts.get(aside(1))).toBe(text || undefined);
    });
  },
);

describe('a cut-off save', () => {
  const NAMES = ['"}', '{"id":"x"}', '\\', 'a]}', '},{"name":', '\\"{', '{', 'Мила 🦓'];
  const players = NAMES.map((name, index) => aPlayer({ id: `p${index}`, name }));
  const each = (make) => players.flatMap(({ id }) => upTo(2).map((nth) => make(id, nth)));
  const records = {
    players,
    results: each((playerId, game) => aResult({ playerId, game, seen: { '2-1': 1, '3-1': 2 } })),
    mistakes: each((playerId, nth) => aMistake({ playerId, taskKey: `5-${nth}` })),
  };
  const text = formatSave(records);

  /** Where each record lies in the text. */
  const spans = new Map(
    Object.values(records)
      .flat()
      .map((record) => {
        const alone = formatSave({ ...NO_RECORDS, players: [record] });
        const part = alone.slice(alone.indexOf('[') + 1, alone.lastIndexOf('],"results"'));
        return [record, { start: text.indexOf(part), end: text.indexOf(part) + part.length }];
      }),
  );

  function expectLoads(damaged, isIntact) {
    const intact = (list) => list.filter((record) => isIntact(spans.get(record)));
    const ids = intact(players).map(({ id }) => id);
    const owned = (list) => intact(list).filter(({ playerId }) => ids.includes(playerId));
    const expected = {
      players: intact(players),
      results: owned(records.results),
      mistakes: owned(records.mistakes),
    };
    expect(formatSave(device({ [MAIN]: damaged }).storage.loadAll())).toBe(formatSave(expected));
  }

  test('cut at any byte, the only copy gives every complete record', () => {
    for (let cut = 0; cut < text.length; cut++) {
      expectLoads(text.slice(0, cut), ({ end }) => end <= cut);
    }
  });

  test('with a run of zeros anywhere, it gives every record outside the run', () => {
    for (let from = 0; from < text.length; from += 3) {
      const to = from + 100;
      const holed = text.slice(0, from) + '\0'.repeat(100) + text.slice(to);
      expectLoads(holed, ({ start, end }) => end <= from || start >= to);
    }
  });

  test.each([[[MAIN]], [[MAIN, SPARE]]])(
    'with the last character off %j, nothing is lost or kept aside',
    (names) => {
      const { storage, held } = device(
        Object.fromEntries(names.map((name) => [name, text.slice(0, -1)])),
      );
      expect(storage.loadAll()).toMatchObject(records);
      expect(held()).toEqual({ [MAIN]: text, [SPARE]: text });
    },
  );

  test('two copies with different holes make up for each other', () => {
    const half = text.length >> 1;
    const { storage } = device({ [MAIN]: text.slice(half - 300), [SPARE]: text.slice(0, half) });
    expect(storage.loadAll()).toMatchObject(records);
  });
});

describe('a save that must not be written over', () => {
  test.each([
    ['the main copy', { [MAIN]: '{"version":2}', [SPARE]: WHOLE }],
    ['a cut-off main copy', { [MAIN]: CUT.replace('"version":1', '"version":2') }],
    ['the spare of a cut-off save', { [MAIN]: CUT, [SPARE]: '{"version":2}' }],
  ])('a newer version in %s is left untouched', (_, initial) => {
    const { storage, held } = device({ ...initial, [aside(1)]: CUT });
    expect(storage.loadAll().blocked).toBe('newer');
    expectNoChangeAllowed(storage);
    expect(held()).toEqual({ ...initial, [aside(1)]: CUT });
  });

  test('a read that fails is no fresh install', () => {
    const { storage, held } = device({ [MAIN]: WHOLE }, (medium) => ({
      ...medium,
      read() {
        throw new Error('The read failed');
      },
    }));
    expect(storage.loadAll().blocked).toBe('unreadable');
    expectNoChangeAllowed(storage);
    expect(held()).toEqual({ [MAIN]: WHOLE });
  });
});

describe('texts kept aside', () => {
  test('each is kept once, and never overwritten', () => {
    const { texts, held } = device({});
    for (const text of [CUT, 'other', CUT]) {
      texts.set(MAIN, text).delete(SPARE);
      openStorage(memoryMedium(texts)).savePlayer(omar);
    }
    expect(held()).toMatchObject({ [aside(1)]: CUT, [aside(2)]: 'other' });
    expect(texts.size).toBe(4);
  });

  test('one that lies beside an empty save is neither loaded nor touched', () => {
    const empty = formatSave(NO_RECORDS);
    const initial = { [MAIN]: empty, [SPARE]: empty, [aside(1)]: CUT };
    const { storage, held } = device(initial);
    expect([storage.loadAll(), held()]).toEqual([loaded(NO_RECORDS), initial]);
  });

  test('they outlast a write that fails for another reason than room', () => {
    const initial = { ...BOTH_WHOLE, [aside(1)]: CUT };
    const { storage, texts } = device(initial, (medium) => failingMedium(medium, 2));
    expect(() => storage.saveResult(aResult({ game: 2 }))).toThrow();
    expect(texts.get(aside(1))).toBe(CUT);
  });

  test.each([
    ['deletePlayer', 'Mila'],
    ['resetScores', '"playerId":"mila"'],
  ])('%s erases them, and a damaged text that was not yet set aside', (removal, removed) => {
    const { storage, texts } = device({ [MAIN]: CUT, [aside(1)]: WHOLE, [aside(2)]: WHOLE });
    storage[removal]('mila');
    expect([...texts.keys()].sort()).toEqual([MAIN, SPARE]);
    expect([...texts.values()].join()).not.toContain(removed);
  });
});

describe('in a browser with little room, the extra copy gives way', () => {
  /** Room for what is there at first, and not a character more. */
  function full(medium, texts) {
    const used = () => [...texts.values()].join('').length;
    const room = used();
    return {
      ...medium,
      write(name, text) {
        if (used() - (texts.get(name)?.length ?? 0) + text.length > room) throw new Error('Full');
        medium.write(name, text);
      },
    };
  }
  const second = aResult({ game: 2 });

  test.each([
    ['the spare', BOTH_WHOLE],
    ['a text kept aside', { [MAIN]: WHOLE, [aside(1)]: CUT }],
    [
      'the spare that a damaged save is restored from',
      { [MAIN]: '{', [SPARE]: `${WHOLE}${' '.repeat(200)}` },
    ],
    ['a text that was to be kept aside', { [MAIN]: CUT, [SPARE]: CUT }],
  ])('%s', (_, initial) => {
    const { storage, held } = device(initial, full);
    storage.saveResult(second);
    expect(Object.keys(held())).toEqual([MAIN]);
    expect(JSON.parse(held()[MAIN])).toMatchObject({
      players: CLASS.players,
      results: [aResult(), second],
    });
  });

  test.each([[[MAIN]], [[SPARE]], [[MAIN, SPARE]]])(
    'a player can be deleted though the repair of %j does not fit',
    (names) => {
      const initial = Object.fromEntries(names.map((name) => [name, WHOLE.slice(0, -1)]));
      const { storage, held } = device(initial, full);
      expect(storage.loadAll()).toMatchObject(CLASS);
      storage.deletePlayer('mila');
      expect(JSON.parse(held()[MAIN]).players).toEqual([omar]);
      expect(JSON.stringify(held())).not.toContain('mila');
    },
  );

  test('but not a spare that holds a record which the main copy lacks', () => {
    const initial = { [MAIN]: WHOLE.replace('"stars"', ''), [SPARE]: CUT };
    const { storage, held } = device(initial, full);
    expect(storage.loadAll()).toMatchObject(CLASS);
    expect(held()).toEqual(initial);
  });

  test('the spare returns when the save shrinks', () => {
    const { storage, texts } = device(BOTH_WHOLE, full);
    storage.saveResult(second);
    storage.deletePlayer('mila');
    expect(texts.get(SPARE)).toBe(texts.get(MAIN));
  });
});
