import { quoteTitle } from './quotedTitles';

test('quotes a title of 45 characters in full', () => {
  const title = 'a'.repeat(45);

  expect(quoteTitle({ title })).toBe(`“${title}”`);
});

test.each(['a', '👨‍👩‍👧‍👦'])('truncates a title of 200 "%s" characters at a character boundary', (character) => {
  expect(quoteTitle({ title: character.repeat(200) })).toBe(`“${character.repeat(44)}…”`);
});
