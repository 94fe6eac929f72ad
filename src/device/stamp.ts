import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { Stamp } from '@/yard/layout';

export const newId = (): string => bytesToHex(randomBytes(8));
export const now = (): string => new Date().toISOString();
export const newStamp = (): Stamp => ({ id: newId(), now: now() });
