import dropWhile from 'lodash/dropWhile';
import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** Matches within a pictograph, a flag or a keycap (U+20E3). */
const EMOJI_PATTERN = /[\p{Extended_Pictographic}\p{Regional_Indicator}]|\u20E3/u;

/** Counts grapheme clusters, so an emoji sequence or a letter with combining marks is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns the first character of `text` in upper case. */
export function getInitial(text: string): string {
  const [firstCharacter = ''] = collectGraphemes(text.trim().toUpperCase());
  return firstCharacter;
}

export function removeLeadingEmoji(text: string): string {
  const isSkipped = (character: string) => character.trim() === '' || EMOJI_PATTERN.test(character);
  return dropWhile(collectGraphemes(text), isSkipped).join('');
}
