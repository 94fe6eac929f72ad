import { chooseFiles } from '@/device/files';
import type { SourceFile } from '@/transfer/files';
import { showProblem } from '@/ui/toast';
import { LIMITS } from '@/yard/limits';

/** Its bytes are kept once read, since the next use of the picker clears the phone's copy. */
function kept({ name, size, bytes }: SourceFile): SourceFile {
  // Only a backup is larger, and nothing is added to one.
  if (size > LIMITS.rosterBytes) return { name, size, bytes };
  let read: Promise<Uint8Array> | undefined;
  return { name, size, bytes: () => (read ??= bytes()) };
}

/** Opens the system's file picker. None when the user cancels, or has been told of a failure. */
export async function pickFiles(multiple: boolean): Promise<SourceFile[]> {
  try {
    return (await chooseFiles(multiple)).map(kept);
  } catch {
    showProblem('The file could not be opened');
    return [];
  }
}

/** Tells files apart well enough to give each its own draft. */
export const fingerprintOf = (files: readonly SourceFile[]): string =>
  files.map(({ name, size }) => `${name} ${size}`).join();
