/** A record as some format wrote it, not yet checked. */
type Written = Record<string, unknown>;

export type RecordKind = 'layout' | 'plan';

/** What one format changes in the records of the format before it. */
export type Upgrade = Partial<Record<RecordKind, (record: Written) => Written>>;

/** The one chain, for the database and for backups. The first entry leads from format 1 to 2. */
export const UPGRADES: Upgrade[] = [
  // Format 2 adds only optional fields, so a record of format 1 is already one of format 2.
  {},
];

export const FORMAT_VERSION = UPGRADES.length + 1;

export const upgrade = (kind: RecordKind, record: Written, format: number): Written =>
  UPGRADES.slice(format - 1).reduce((older, step) => step[kind]?.(older) ?? older, record);
