import { checkName } from '../name';

test.each([
  ['  Mila ', 'Mila'],
  ['\u00a0Anna \t Lena\u3000', 'Anna Lena'],
  ['\u200fمحمد\u200e', 'محمد'],
  ['علی\u200cرضا', 'علی\u200cرضا'],
  ['e\u0301'.repeat(20), 'é'.repeat(20)],
  ['𠮷'.repeat(20), '𠮷'.repeat(20)],
  [` ${'x'.repeat(20)} `, 'x'.repeat(20)],
  ['<b>"0"</b>', '<b>"0"</b>'],
])('%j is saved as %j', (typed, name) => {
  expect(checkName(typed)).toEqual({ name });
});

test.each(['', '   ', '\u200b', '\u3164 \u200d'])('%j is no name', (typed) => {
  expect(checkName(typed)).toEqual({ refusal: 'Type a name.' });
});

test('a name that is too long is refused with its length', () => {
  expect(checkName('𠮷'.repeat(21))).toEqual({
    refusal: 'A name can have 20 characters. This one has 21.',
  });
});
