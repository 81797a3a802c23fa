import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';

/** A payload that fills the 1 MB quota inflates to about 3 MB. */
export const MAX_INFLATED_BYTES = 8 * 1024 * 1024;
/** DEFLATE expands at most 1,032 times, so one chunk overshoots the limit by about 4 MB at most. */
const INFLATE_CHUNK_BYTES = 4 * 1024;
const IS_LATIN1 = true;

/** Returns `text` as base64 of raw DEFLATE, because the gateway stores strings only. */
export function compressText(text: string): string {
  return btoa(strFromU8(deflateSync(strToU8(text), { level: 1 }), IS_LATIN1));
}

/** Throws when `base64` is malformed, or as soon as its output exceeds `MAX_INFLATED_BYTES`. */
export function decompressText(base64: string): string {
  const compressedBytes = strToU8(atob(base64), IS_LATIN1);
  const chunks: { bytes: Uint8Array; offset: number }[] = [];
  let byteCount = 0;
  const inflate = new Inflate((bytes) => {
    chunks.push({ bytes, offset: byteCount });
    byteCount += bytes.length;
    if (byteCount > MAX_INFLATED_BYTES) {
      throw new RangeError(`Inflated size must be at most ${MAX_INFLATED_BYTES} bytes, reached ${byteCount}`);
    }
  });
  for (let start = 0; start < compressedBytes.length; start += INFLATE_CHUNK_BYTES) {
    const end = start + INFLATE_CHUNK_BYTES;
    inflate.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
  }

  const inflatedBytes = new Uint8Array(byteCount);
  for (const { bytes, offset } of chunks) inflatedBytes.set(bytes, offset);
  return strFromU8(inflatedBytes);
}
