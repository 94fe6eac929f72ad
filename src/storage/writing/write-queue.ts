import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';

/** What a delete found stored, and which of it another tab had changed. */
export interface Removed {
  layout: Layout;
  plans: readonly Plan[];
  changedElsewhere: ReadonlySet<string>;
}

export type Write = { id: string; layoutId: string } & (
  | { kind: 'save-layout'; layout: Layout }
  | { kind: 'save-plan'; plan: Plan; layout: Layout }
  | { kind: 'restore-layout'; layout: Layout; plans: readonly Plan[] }
  | { kind: 'delete-layout' | 'delete-plan'; keep(removed: Removed): void }
);

interface Listeners {
  perform(write: Write): Promise<void>;
  onBusy(): void;
  /** Every write has been tried. Those left over failed, or wait behind one that did. */
  onIdle(left: readonly Write[]): void;
}

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

const isLayoutWrite = ({ kind }: Write): boolean => kind.endsWith('layout');

/** A plan may need a car that an earlier layout write adds, or free one that a later removes. */
const mustKeepOrder = (a: Write, b: Write): boolean =>
  a.layoutId === b.layoutId && (a.id === b.id || isLayoutWrite(a) || isLayoutWrite(b));

/** Performs writes one at a time, and keeps each until it has succeeded. */
export class WriteQueue {
  private writes: Write[] = [];
  private active: Write | null = null;
  private draining: Promise<void> | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private retryDelay = FIRST_RETRY_MS;
  private readonly listeners: Listeners;

  constructor(listeners: Listeners) {
    this.listeners = listeners;
  }

  /** Takes the place of a waiting save of the same thing, where order allows, and returns that. */
  add(write: Write): Write | undefined {
    const last = this.writes.filter((other) => mustKeepOrder(other, write)).pop();
    const isReplaced =
      last?.id === write.id && last.kind.startsWith('save') && last !== this.active;
    const [replaced] = this.remove((other) => isReplaced && other === last);
    this.writes.push(write);
    void this.drain();
    return replaced;
  }

  remove(isUnwanted: (write: Write) => boolean): Write[] {
    const removed = this.writes.filter(isUnwanted);
    this.writes = this.writes.filter((write) => !isUnwanted(write));
    return removed;
  }

  /** Runs `next` as soon as the write is out of the queue, and says whether it was written. */
  async withdraw(write: Write, next: (wasWritten: boolean) => void): Promise<void> {
    while (this.active === write) await this.draining;
    next(this.remove((other) => other === write).length === 0);
    if (this.writes.length > 0) void this.drain();
    else if (!this.draining) this.listeners.onIdle([]);
  }

  touches(layoutId: string): boolean {
    return this.writes.some((write) => write.layoutId === layoutId);
  }

  async flush(): Promise<void> {
    await this.draining;
    if (this.writes.length > 0) await this.drain();
  }

  stopRetrying(): void {
    if (this.retry !== undefined) clearTimeout(this.retry);
  }

  private drain(): Promise<void> {
    if (this.draining) return this.draining;
    this.stopRetrying();
    this.listeners.onBusy();
    return (this.draining = this.tryEach());
  }

  private async tryEach(): Promise<void> {
    const held = new Set<Write>();
    for (let write; (write = this.writes.find((other) => !held.has(other)));) {
      const current = write;
      const isBehind = this.writes.some(
        (other) => held.has(other) && mustKeepOrder(other, current),
      );
      if (isBehind || !(await this.attempt(current))) held.add(current);
    }
    this.draining = null;
    this.scheduleRetry();
    this.listeners.onIdle(this.writes);
  }

  private async attempt(write: Write): Promise<boolean> {
    this.active = write;
    try {
      await this.listeners.perform(write);
      this.remove((other) => other === write);
      return true;
    } catch {
      return false;
    } finally {
      this.active = null;
    }
  }

  private scheduleRetry(): void {
    if (this.writes.length === 0) {
      this.retryDelay = FIRST_RETRY_MS;
      return;
    }
    this.retry = setTimeout(() => void this.drain(), this.retryDelay);
    this.retryDelay = Math.min(this.retryDelay * 2, LONGEST_RETRY_MS);
  }
}
