/**
 * Matches a flag, or a code point with its marks, skin tone, tags and joined emoji. A full grapheme segmenter's
 * tables would take about 1 MB of the extension's memory.
 */
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200D.)*/gsu;
const ELLIPSIS = '…';
const MAX_BYTES_PER_CODE_UNIT = 3;

/** JavaScriptCore has no `TextEncoder`. */
export function countUtf8Bytes(text: string): number {
  let byteCount = 0;
  for (const character of text) {
    if (character.length === 2) byteCount += 4;
    else if (character >= '\u0800') byteCount += 3;
    else if (character >= '\u0080') byteCount += 2;
    else byteCount += 1;
  }
  return byteCount;
}

/** Shortens `text` to at most `maxByteCount` UTF-8 bytes, including an ellipsis, without splitting a grapheme. */
export function truncateUtf8(text: string, maxByteCount: number): string {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxByteCount) return text;
  if (countUtf8Bytes(text) <= maxByteCount) return text;

  let prefix = '';
  let byteCount = countUtf8Bytes(ELLIPSIS);
  for (const grapheme of text.match(GRAPHEME_PATTERN) ?? []) {
    byteCount += countUtf8Bytes(grapheme);
    if (byteCount > maxByteCount) break;
    prefix += grapheme;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
