import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** Detection takes seconds a megabyte, so it gets this much on each side of the first accent. */
const SAMPLE_BYTES = 1024;
/** It takes four accents to make the detector sure of UTF-8, and a roster may have only one. */
const REPEATS = 4;

function sampleOf(bytes: Uint8Array): Uint8Array {
  let accent = 0;
  while (accent < bytes.length && bytes[accent]! < 128) accent++;
  // It begins and ends between characters, which in UTF-16 are pairs.
  const start = Math.max(0, accent - SAMPLE_BYTES) & ~1;
  let end = accent + SAMPLE_BYTES;
  while (bytes[end]! >> 6 === 2 && end < accent + SAMPLE_BYTES + 3) end++;
  const part = bytes.subarray(start, end);
  return new Uint8Array(part.length * REPEATS).map((_, at) => part[at % part.length]!);
}

/** Null for bytes that are not text. */
export function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder(detect(sampleOf(bytes))!).decode(bytes);
  } catch {
    return null;
  }
}

/** Null for bytes that are anything else. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
