import { z } from 'zod';

import { createPayload, type Payload } from '@/lib/sync/payload';
import { dayMembershipSchema } from '@/types/dayMembership';
import { scopeSchema } from '@/types/scope';
import { timestampSchema } from '@/types/versionedRecord';

import { comparisonRowsSchema, packComparisonRows, unpackComparisonRows } from './comparisonRows';
import { compressText, decompressText } from './compression';

const PAYLOAD_FORMAT_VERSION = 1;
const PREFIX = `${PAYLOAD_FORMAT_VERSION}:`;

const bodySchema = z.object({
  writtenAt: timestampSchema,
  watermarks: z.record(z.string(), timestampSchema),
  restoredFrom: z.record(z.string(), timestampSchema),
  comparisons: comparisonRowsSchema,
  scopes: z.array(scopeSchema),
  dayMemberships: z.array(dayMembershipSchema),
});

export type PayloadProblem = 'newerFormat' | 'unreadablePayload';

/** Splits before each table and after every 1,000 values, so appending a record changes only a few segments. */
function splitIntoSegments(json: string): string[] {
  const tables = json.split(/(?="(?:strings|rows|scopes|dayMemberships)":)/);
  return tables.flatMap((table) => table.match(/(?:[^,]*,){1,1000}|[^,]+/g) ?? []);
}

/** Returns `<format version>:<compressed JSON>`. */
export function encodePayload({ writtenAt, watermarks, restoredFrom, tables }: Payload): string {
  const body: z.infer<typeof bodySchema> = {
    writtenAt,
    watermarks,
    restoredFrom,
    comparisons: packComparisonRows(tables.comparisons),
    scopes: tables.scopes,
    dayMemberships: tables.dayMemberships,
  };
  return PREFIX + compressText(...splitIntoSegments(JSON.stringify(body)));
}

/** One invalid record makes the whole payload unreadable: if it were skipped, the merge would take it for purged. */
export function decodePayload(deviceId: string, text: string): Payload | PayloadProblem {
  if (!text.startsWith(PREFIX)) {
    const formatVersion = Number(/^(\d+):/.exec(text)?.[1]);
    return formatVersion > PAYLOAD_FORMAT_VERSION ? 'newerFormat' : 'unreadablePayload';
  }
  try {
    const body = bodySchema.parse(JSON.parse(decompressText(text.slice(PREFIX.length))));
    const { comparisons, scopes, dayMemberships, ...header } = body;
    const tables = { comparisons: unpackComparisonRows(comparisons), scopes, dayMemberships };
    return createPayload({ deviceId, ...header, tables });
  } catch {
    return 'unreadablePayload';
  }
}
