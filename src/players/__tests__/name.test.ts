import { checkName } from '../name';

test.each([
  ['  Mila ', 'Mila'],
  ['\u00a0Anna \t Lena\u3000', 'Anna Lena'],
  ['\u200fمحمد\u200e', 'محمد'],
  ['علی\u200cرضا', 'علی\u200cرضا'],
  ['e\u0301'.repeat(20), 'é'.repeat(20)],
  ['𠮷'.repeat(20), '𠮷'.repeat(20)],
  [` ${'x'.repeat(20)} `, 'x'.repeat(20)],
  ['\u061cعلي', 'علي'],
  ['लक्ष्मीप्रिया श्रीवास्तव', 'लक्ष्मीप्रिया श्रीवास्तव'],
  ['क्\u200d'.repeat(20), 'क्\u200d'.repeat(20)],
  ['葛\u{e0100}城', '葛\u{e0100}城'],
  ['<b>"0"</b>', '<b>"0"</b>'],
])('%j is saved as %j', (typed, name) => {
  expect(checkName(typed)).toEqual({ name });
});

test.each(['', '   ', '\u200b', '\u3164 \u200d', '\u034f', '\u061c', '\u2062', '\u2800'])(
  '%j is no name',
  (typed) => {
    expect(checkName(typed)).toEqual({ refusal: 'Type a name.' });
  },
);

test('no character that Unicode calls ignorable, a space or a control is a name', () => {
  // Built at run time, so that this is Node's table and not the one that Babel writes out.
  const invisible = new RegExp('[\\p{Default_Ignorable_Code_Point}\\p{White_Space}\\p{Cc}]', 'u');
  const all = Array.from({ length: 0x110000 }, (_, code) => String.fromCodePoint(code));
  const blanks = all.filter((character) => invisible.test(character));
  expect(blanks.length).toBeGreaterThan(4000);
  expect(blanks.filter((blank) => 'name' in checkName(blank))).toEqual([]);
});

test('with its marks a name has at most 80 code points', () => {
  const name = 'q\u0301\u0302\u0303'.repeat(20);
  expect(checkName(name)).toEqual({ name });
  expect(checkName(`${name}\u0304`)).toEqual({
    refusal: 'This name has too many accents or other marks.',
  });
});

test('a name that is too long is refused with its length', () => {
  expect(checkName('𠮷'.repeat(21))).toEqual({
    refusal: 'A name can have 20 characters. This one has 21.',
  });
});
