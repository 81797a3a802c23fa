import type { Payload } from '@/lib/sync/payload';

import { decodePayload, type PayloadProblem } from './payloadCodec';

const KEY_PREFIX = 'device.';

/** A readable value of one device's cloud key. */
interface CloudCopy {
  text: string;
  payload: Payload;
}

export type CopiesByDeviceId = ReadonlyMap<string, CloudCopy>;

export function getCloudKey(deviceId: string): string {
  return KEY_PREFIX + deviceId;
}

/** Returns the values of the device keys among `items`, by device id. */
export function getTextsByDeviceId(items: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(items)
      .filter(([key]) => key.startsWith(KEY_PREFIX))
      .map(([key, text]) => [key.slice(KEY_PREFIX.length), text]),
  );
}

/** Replaces a copy only by a newer readable value. A missing, unreadable or late value changes nothing. */
export function updateCopies(
  previousCopies: CopiesByDeviceId,
  textsByDeviceId: Record<string, string>,
): { copies: CopiesByDeviceId; problemsByDeviceId: Map<string, PayloadProblem> } {
  const copies = new Map(previousCopies);
  const problemsByDeviceId = new Map<string, PayloadProblem>();
  for (const [deviceId, text] of Object.entries(textsByDeviceId)) {
    const copy = copies.get(deviceId);
    if (text === copy?.text) continue;
    const result = decodePayload(deviceId, text);
    if (typeof result === 'string') {
      problemsByDeviceId.set(deviceId, result);
    } else if (!copy || result.writtenAt > copy.payload.writtenAt) {
      copies.set(deviceId, { text, payload: result });
    }
  }
  return { copies, problemsByDeviceId };
}

export function decodeCopies(textsByDeviceId: Record<string, string>): CopiesByDeviceId {
  return updateCopies(new Map(), textsByDeviceId).copies;
}

export function getPayloads(copies: CopiesByDeviceId): Payload[] {
  return [...copies.values()].map(({ payload }) => payload);
}

export function getCopyTexts(copies: CopiesByDeviceId): Record<string, string> {
  return Object.fromEntries([...copies].map(([deviceId, { text }]) => [deviceId, text]));
}
