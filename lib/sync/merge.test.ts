import { buildComparison } from '@/test/builders';
import { buildPayload, buildSyncedTables } from '@/test/sync/buildPayload';
import type { Comparison } from '@/types/comparison';

import { mergeTables } from './merge';
import type { Payload } from './payload';

function buildVersion(updatedBy: string, updatedAt: number): Comparison {
  return buildComparison('A>B', { updatedBy, updatedAt });
}

function mergeOnPhone(
  comparisons: Comparison[],
  payloads: Payload[],
  hasUnreadableKey = false,
): Comparison[] {
  const tables = buildSyncedTables({ comparisons });
  return mergeTables({ tables, payloads, deviceId: 'phone', hasUnreadableKey }).comparisons;
}

test('the greater updatedAt wins', () => {
  const newer = buildVersion('phone', 2);

  expect(mergeOnPhone([newer], [buildPayload('tablet', [buildVersion('tablet', 1)])])).toEqual([newer]);
});

test('the greater updatedBy wins a tie', () => {
  const newer = buildVersion('tablet', 1);

  expect(mergeOnPhone([buildVersion('phone', 1)], [buildPayload('tablet', [newer])])).toEqual([newer]);
});

test('returns the same table when nothing changed', () => {
  const comparisons = [buildVersion('tablet', 1)];

  expect(mergeOnPhone(comparisons, [buildPayload('tablet', [buildVersion('tablet', 1)])])).toBe(comparisons);
});

test('removes a version that the key of its author dropped', () => {
  expect(mergeOnPhone([buildVersion('tablet', 1)], [buildPayload('tablet', [], { tablet: 1 })])).toEqual([]);
});

test('keeps a version that is newer than the watermark of its author', () => {
  expect(mergeOnPhone([buildVersion('tablet', 2)], [buildPayload('tablet', [], { tablet: 1 })])).toHaveLength(
    1,
  );
});

test('keeps a dropped version while a key is unreadable', () => {
  const payloads = [buildPayload('tablet', [], { tablet: 1 })];

  expect(mergeOnPhone([buildVersion('tablet', 1)], payloads, true)).toHaveLength(1);
});

test('keeps an own version that the own key does not hold', () => {
  expect(mergeOnPhone([buildVersion('phone', 1)], [buildPayload('phone', [], { phone: 2 })])).toHaveLength(1);
});

test('ignores a relayed version that its author dropped', () => {
  const relayPayload = buildPayload('restored', [buildVersion('tablet', 1)], { tablet: 1 });

  expect(mergeOnPhone([], [relayPayload, buildPayload('tablet', [], { tablet: 2 })])).toEqual([]);
});

test('keeps a version that a relay dropped and its author holds', () => {
  const payloads = [
    buildPayload('restored', [], { tablet: 1 }),
    buildPayload('tablet', [buildVersion('tablet', 1)]),
  ];

  expect(mergeOnPhone([], payloads)).toHaveLength(1);
});

test('keeps a relayed version when the backup is as new as the key that lacks it', () => {
  const authorPayload = buildPayload('tablet', [], { tablet: 2 });
  const relayPayload = {
    ...buildPayload('restored', [buildVersion('tablet', 1)], { tablet: 2 }),
    restoredFrom: { tablet: authorPayload.writtenAt },
  };

  expect(mergeOnPhone([], [relayPayload, authorPayload])).toHaveLength(1);
});
