const MEGABYTE = 2 ** 20;

export const LIMITS = {
  tracks: 100,
  /** A plan of 100 tracks with no crossing cannot have this many. */
  joins: 400,
  /** On one track. */
  spots: 20,
  cars: 1000,
  steps: 5000,
  layoutName: 60,
  planName: 60,
  trackName: 30,
  spotName: 30,
  carLabel: 12,
  carNote: 200,
  rosterBytes: 20 * MEGABYTE,
  /** Written and read within a heap of 512 MB: see bench/backup-size.ts. */
  backupBytes: 64 * MEGABYTE,
  /** Format 1 was indented, and its files could be this large. */
  format1BackupBytes: 200 * MEGABYTE,
} as const;
