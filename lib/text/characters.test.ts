import { countCharacters, getInitial, removeLeadingEmoji } from './characters';

test.each(['😀', '👨‍👩‍👧‍👦', '🇯🇵', '👍🏽', 'e\u0301', '\r\n'])('%j is one character', (text) => {
  expect(countCharacters(text)).toBe(1);
});

test.each([
  [' client work', 'C'],
  ['👨‍👩‍👧‍👦 Family', '👨‍👩‍👧‍👦'],
  ['עבודה', 'ע'],
  ['', ''],
])('the initial of %j is %j', (text, expectedInitial) => {
  expect(getInitial(text)).toBe(expectedInitial);
});

test('removing leading emoji keeps digits and later emoji', () => {
  expect(removeLeadingEmoji('🎯 2027 goals 🎉')).toBe('2027 goals 🎉');
});
