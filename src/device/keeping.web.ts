import type { Keeping } from './keeping';

/** Storage asks for persistence, and this is the answer. Over plain HTTP nobody can ask. */
export const checkKeeping = async (): Promise<Keeping> => ({
  isAtRisk: !(await navigator.storage?.persisted().catch(() => false)),
  isInstalled: matchMedia('(display-mode: standalone)').matches,
});
