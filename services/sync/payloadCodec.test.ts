import * as fc from 'fast-check';
import { Deflate, Inflate } from 'fflate';
import times from 'lodash/times';

import { createPayload } from '@/lib/sync/payload';
import { buildComparison, buildDayMembership, buildWorkspace } from '@/test/builders';

import { compressText, decompressText, MAX_INFLATED_BYTES } from './compression';
import { decodePayload, encodePayload } from './payloadCodec';

const PAYLOAD = createPayload({
  deviceId: 'phone',
  writtenAt: 9,
  watermarks: { phone: 8 },
  restoredFrom: { former: 3 },
  tables: {
    comparisons: [
      buildComparison('A>B', { isTie: true, source: 'widget' }),
      buildComparison('B>C', { deleted: true, deletedReason: 'cycle', updatedAt: 8, updatedBy: 'phone' }),
    ],
    scopes: [buildWorkspace({ name: '家 🏡 Café' })],
    dayMemberships: [buildDayMembership('A', '2027-01-08')],
  },
});

test('decodes what it encodes', () => {
  expect(decodePayload('phone', encodePayload(PAYLOAD))).toEqual(PAYLOAD);
});

function buildChainPayload(comparisonCount) {
  const comparisons = times(comparisonCount, (index) => buildComparison(`task-${index}>task-${index + 1}`));
  return createPayload({ ...PAYLOAD, tables: { ...PAYLOAD.tables, comparisons } });
}

test('decodes a payload that reuses segments of an earlier one', () => {
  encodePayload(buildChainPayload(1_000));
  const payload = buildChainPayload(1_001);

  expect(decodePayload('phone', encodePayload(payload))).toEqual(payload);
});

test('compresses under a tenth of a large payload again after one answer', () => {
  encodePayload(buildChainPayload(5_000));
  const pushSpy = jest.spyOn(Deflate.prototype, 'push');

  const json = decompressText(encodePayload(buildChainPayload(5_001)).slice('1:'.length));

  const compressedByteCount = pushSpy.mock.calls.reduce((total, [chunk]) => total + chunk.length, 0);
  expect(compressedByteCount).toBeLessThan(json.length / 10);
});

test('restores any sequence of segments', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' })), (segments) => {
      expect(decompressText(compressText(...segments))).toBe(segments.join(''));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('rejects the payload at every truncation', () => {
  const text = encodePayload(PAYLOAD).replace(/=+$/, '');

  const results = [...text].map((_, length) => decodePayload('phone', text.slice(0, length)));

  expect(new Set(results)).toEqual(new Set(['unreadablePayload']));
});

test('rejects a row that refers to a missing string', () => {
  const json = decompressText(encodePayload(PAYLOAD).slice('1:'.length)).replace(
    /"strings":\[.*?\]/,
    '"strings":[]',
  );

  expect(decodePayload('phone', `1:${compressText(json)}`)).toBe('unreadablePayload');
});

test('stops inflating an oversized payload long before its end', () => {
  const base64 = compressText(' '.repeat(4 * MAX_INFLATED_BYTES));
  const pushSpy = jest.spyOn(Inflate.prototype, 'push');

  const result = decodePayload('phone', `1:${base64}`);

  const consumedByteCount = pushSpy.mock.calls.reduce((total, [chunk]) => total + chunk.length, 0);
  expect(result).toBe('unreadablePayload');
  expect(consumedByteCount).toBeLessThan(atob(base64).length / 2);
});
