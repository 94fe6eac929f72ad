import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Two parts of this length stay under a file system's 255 bytes. */
const PART_BYTES = 110;
const MARK_LENGTH = 6;

const withoutSyntax = (part: string): string =>
  part.replace(/[\\/:*?"<>|#%.[\]{}^`\s\u0000-\u001f]+/g, ' ').trim();

/** A part that is cut ends in a mark made from all of it, so that two alike stay apart. */
function shorten(part: string): string {
  const bytes = utf8ToBytes(part);
  if (bytes.length <= PART_BYTES) return part;
  const kept = Array.from(part);
  while (utf8ToBytes(kept.join('')).length >= PART_BYTES - MARK_LENGTH) kept.pop();
  return `${kept.join('').trim()} ${bytesToHex(sha256(bytes)).slice(0, MARK_LENGTH)}`;
}

/** "Mill Yard - Morning local.pdf", without what a file system or a URL would read as syntax. */
export const fileName = (parts: readonly string[], extension: string): string =>
  `${parts.map(withoutSyntax).filter(Boolean).map(shorten).join(' - ') || 'Untitled'}.${extension}`;
