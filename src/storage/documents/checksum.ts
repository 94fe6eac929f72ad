import { FORMAT_VERSION } from '@/records/upgrades';

/** What every document has carried since format 2. */
export interface Seal {
  format?: number;
  checksum?: number;
}

/** FNV-1a. Any one changed character changes it, and it is quick without a JIT. */
export function checksumOf(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash >>> 0;
}

/** RxDB rewrites its own fields with each write, so they are left out. */
function checksumOfFields(document: object): number {
  const { checksum, _rev, _meta, _attachments, _deleted, ...fields } = document as Record<
    string,
    unknown
  >;
  return checksumOf(JSON.stringify([_deleted, fields]));
}

export function seal<Doc extends { _deleted: boolean }>(document: Doc): Doc & Seal {
  const marked = { ...document, format: FORMAT_VERSION };
  return { ...marked, checksum: checksumOfFields(marked) };
}

export const formatOf = ({ format }: Seal): number => format ?? 1;

export const isOld = (document: Seal): boolean => formatOf(document) < FORMAT_VERSION;

/** Format 1 had no checksums. It takes the loss of both fields to pass for that. */
export const isIntact = (document: Seal): boolean =>
  (document.format === undefined && document.checksum === undefined) ||
  document.checksum === checksumOfFields(document);
