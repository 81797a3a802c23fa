import * as fc from 'fast-check';

import { countUtf8Bytes, truncateUtf8 } from './utf8';

const textArbitrary = fc.string({ unit: 'binary' });

test('counts the same bytes as a UTF-8 encoder', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(countUtf8Bytes(text)).toBe(Buffer.byteLength(text));
    }),
  );
});

test('never exceeds maxByteCount', () => {
  fc.assert(
    fc.property(textArbitrary, fc.integer({ min: 3, max: 40 }), (text, maxByteCount) => {
      expect(Buffer.byteLength(truncateUtf8(text, maxByteCount))).toBeLessThanOrEqual(maxByteCount);
    }),
  );
});

test('keeps a text that fits exactly', () => {
  expect(truncateUtf8('Café', 5)).toBe('Café');
});

test.each(['👨‍👩‍👧‍👦', '👍🏽', '🇯🇵', '1️⃣', 'e\u0301\u0323'])('does not split %s', (grapheme) => {
  const twoGraphemesByteCount = Buffer.byteLength(`${grapheme.repeat(2)}…`);

  expect(truncateUtf8(grapheme.repeat(3), twoGraphemesByteCount - 1)).toBe(`${grapheme}…`);
});
