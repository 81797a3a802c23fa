import { z } from 'zod';

export const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown().optional() });

interface DecodedValue {
  status: 'valid' | 'unreadable' | 'newerFormat';
  /** The part of the value that matches the schema, or undefined when no part does. */
  data?: unknown;
}

export function encodeStoredValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

export function decodeStoredValue(text: string, schema: z.ZodType): DecodedValue {
  const envelope = parseEnvelope(text);
  const { version, data } = envelope ?? parseTruncatedEnvelope(text) ?? {};
  if (version !== undefined && version > STORAGE_FORMAT_VERSION) return { status: 'newerFormat' };

  const result = schema.safeParse(data);
  if (envelope && result.success) return { status: 'valid', data: result.data };
  return { status: 'unreadable', data: getValidRecords(data, schema) };
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Bounds the work spent on text that is damaged before its end, where no prefix search can succeed. */
const MAX_REPAIR_ATTEMPT_COUNT = 100;

/** Closes a truncated array after its last complete record. A brace can also end a nested object or be text. */
function parseTruncatedEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  let braceIndex = text.lastIndexOf('}');
  for (let attempt = 0; attempt < MAX_REPAIR_ATTEMPT_COUNT && braceIndex > 0; attempt += 1) {
    const envelope = parseEnvelope(`${text.slice(0, braceIndex + 1)}]}`);
    if (envelope) return envelope;
    braceIndex = text.lastIndexOf('}', braceIndex - 1);
  }
  return null;
}

function getValidRecords(data: unknown, schema: z.ZodType): unknown[] | undefined {
  if (!(schema instanceof z.ZodArray) || !Array.isArray(data)) return undefined;
  return data.flatMap((record) => {
    const result = z.safeParse(schema.element, record);
    return result.success ? [result.data] : [];
  });
}
