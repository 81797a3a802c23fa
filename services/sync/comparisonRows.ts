import { z } from 'zod';

import { getOrAddIndex } from '@/lib/collections';
import { type Comparison, comparisonSchema } from '@/types/comparison';

const { shape } = comparisonSchema;
const stringIndexSchema = z.number();

/**
 * Comparisons dominate a payload. As rows that refer to a table of the repeated ids they are a quarter of the
 * JSON, which shortens compression on the JavaScript thread by as much.
 */
export const comparisonRowsSchema = z.object({
  strings: z.array(z.string()),
  rows: z.array(
    z.tuple([
      shape.id,
      stringIndexSchema,
      stringIndexSchema,
      shape.createdAt,
      shape.updatedAt,
      stringIndexSchema,
      stringIndexSchema,
      stringIndexSchema,
      shape.source,
      shape.isTie,
      shape.deleted,
      shape.deletedReason,
    ]),
  ),
});

type ComparisonRows = z.infer<typeof comparisonRowsSchema>;

export function packComparisonRows(comparisons: Comparison[]): ComparisonRows {
  const indexesByString = new Map<string, number>();
  const getIndex = (value: string) => getOrAddIndex(indexesByString, value);

  const rows: ComparisonRows['rows'] = comparisons.map((comparison) => [
    comparison.id,
    getIndex(comparison.winnerId),
    getIndex(comparison.loserId),
    comparison.createdAt,
    comparison.updatedAt,
    getIndex(comparison.scopeId),
    getIndex(comparison.deviceId),
    getIndex(comparison.updatedBy),
    comparison.source,
    comparison.isTie,
    comparison.deleted,
    comparison.deletedReason,
  ]);
  return { strings: [...indexesByString.keys()], rows };
}

export function unpackComparisonRows({ strings, rows }: ComparisonRows): Comparison[] {
  function getString(index: number): string {
    if (index in strings) return strings[index];
    throw new RangeError(`index must be an integer below ${strings.length}, received ${index}`);
  }

  return rows.map((row) => ({
    id: row[0],
    winnerId: getString(row[1]),
    loserId: getString(row[2]),
    createdAt: row[3],
    updatedAt: row[4],
    scopeId: getString(row[5]),
    deviceId: getString(row[6]),
    updatedBy: getString(row[7]),
    source: row[8],
    isTie: row[9],
    deleted: row[10],
    deletedReason: row[11],
  }));
}
