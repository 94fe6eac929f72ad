import type { Connection } from '../database/connection';
import type { KnownVersions } from '../database/known-versions';
import type { Platform } from '../platform/platform-types';
import { dropLeftovers, purgeChildTombstones } from './sweep';

const SWEEP_DELAY_MS = 5000;

/** Sweeps a while after it is asked to, so that a run of saves shares one sweep. */
export function createSweeper(platform: Platform, connection: Connection, known: KnownVersions) {
  const isAlone = !platform.isShared || platform.lock !== undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function finish(): Promise<void> {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    // A failure costs only space, and every launch sweeps again.
    if (isAlone) await connection.use((db) => dropLeftovers(db, known)).catch(() => undefined);
    await connection.use(purgeChildTombstones).catch(() => undefined);
  }

  function schedule(): void {
    timer ??= setTimeout(() => void finish(), SWEEP_DELAY_MS);
  }

  return { schedule, finish };
}
