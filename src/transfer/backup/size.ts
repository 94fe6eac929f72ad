import { LIMITS } from '@/yard/limits';
import { fail, succeed } from '@/yard/result';
import type { Reading } from '../refusal';
import { FORMAT } from './read';

const INDENTED_START = `{\n  "format": "${FORMAT}",\n  "version": 1,`;
const [NEWLINE, SPACE] = [10, 32];

export const tooLarge = (): Reading<never> =>
  fail({ kind: 'too-large', bytes: LIMITS.backupBytes });

/** In place. No JSON string holds a line break, so the spaces after one mean nothing. */
function dropIndentation(bytes: Uint8Array): Uint8Array {
  let length = 0;
  let isIndent = false;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at]!;
    isIndent = byte === NEWLINE || (isIndent && byte === SPACE);
    if (!isIndent) bytes[length++] = byte;
  }
  return bytes.subarray(0, length);
}

/**
 * The bytes of a backup that are safe to turn into text. Only a file of format 1 may be past the
 * limit: half of it is indentation, without which it fits in memory. Those bytes are overwritten.
 */
export function fitBackup(bytes: Uint8Array): Reading<Uint8Array> {
  if (bytes.length <= LIMITS.backupBytes) return succeed(bytes);
  const start = String.fromCharCode(...bytes.subarray(0, INDENTED_START.length));
  return start === INDENTED_START ? succeed(dropIndentation(bytes)) : tooLarge();
}
