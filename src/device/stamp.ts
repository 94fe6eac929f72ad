import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { Stamp } from '@/yard/layout';

export const newId = (): string => bytesToHex(randomBytes(8));
export const now = (): string => new Date().toISOString();
export const newStamp = (): Stamp => ({ id: newId(), now: now() });

/** The local date, as "2027-01-06". */
export const today = (): string =>
  new Date(Date.now() - new Date().getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
