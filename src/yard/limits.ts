const MEGABYTE = 2 ** 20;

export const LIMITS = {
  tracks: 100,
  cars: 1000,
  steps: 5000,
  layoutName: 60,
  planName: 60,
  trackName: 30,
  carLabel: 12,
  rosterBytes: 20 * MEGABYTE,
  backupBytes: 200 * MEGABYTE,
} as const;
