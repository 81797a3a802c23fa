import { Deflate, deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';
import { lruMemoize } from 'reselect';

/** A payload that fills the 1 MB quota inflates to about 3 MB. */
export const MAX_INFLATED_BYTES = 8 * 1024 * 1024;
/** DEFLATE expands at most 1,032 times, so one chunk overshoots the limit by about 4 MB at most. */
const INFLATE_CHUNK_BYTES = 4 * 1024;
const IS_LATIN1 = true;
/** Enough for a payload that fills the quota. */
const SEGMENT_CACHE_SIZE = 256;
const FINAL_BLOCK = strFromU8(deflateSync(new Uint8Array()), IS_LATIN1);

/** Returns non-final DEFLATE blocks that end on a byte boundary, so the results can be concatenated. */
function deflateSegment(segment: string): string {
  let blocks = '';
  const deflate = new Deflate({ level: 1, mem: 2 }, (bytes) => {
    blocks += strFromU8(bytes, IS_LATIN1);
  });
  deflate.push(strToU8(segment));
  deflate.flush(true);
  return blocks;
}

const getDeflatedSegment = lruMemoize(deflateSegment, { maxSize: SEGMENT_CACHE_SIZE });

/**
 * Returns the concatenated `segments` as base64 of raw DEFLATE, because the gateway stores strings only.
 * Compression blocks the JavaScript thread, so a segment of an earlier call is not compressed again.
 */
export function compressText(...segments: string[]): string {
  return btoa(segments.map((segment) => getDeflatedSegment(segment)).join('') + FINAL_BLOCK);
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
