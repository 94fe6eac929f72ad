import { create } from 'zustand';
import { readFiles, type Found, type SourceFile } from '@/transfer/files';
import type { FileRefusal } from '@/transfer/refusal';
import { pickFiles } from './pick-files';

interface Chosen {
  files: readonly SourceFile[];
  /** Neither this nor a refusal is there while the files are being read. */
  found?: Found;
  /** Beside `found`, it is about files that were to be added. */
  refusal?: FileRefusal;
}

export const NONE_CHOSEN: Chosen = { files: [] };

/** Carries files to the Import screen: a browser opens its picker only from a tap. */
export const useChosenFiles = create(() => NONE_CHOSEN);

async function read(files: readonly SourceFile[], before: Chosen): Promise<void> {
  const waiting = before.found ? { ...before, refusal: undefined } : { files };
  useChosenFiles.setState(waiting, true);
  const reading = await readFiles(files);
  if (useChosenFiles.getState() !== waiting) return;
  useChosenFiles.setState(
    reading.ok ? { files, found: reading.value } : { ...waiting, refusal: reading.fault },
    true,
  );
}

/** Resolves to whether any were chosen. Those from `before` stay, unless one has the same name. */
export async function chooseToImport(before = NONE_CHOSEN): Promise<boolean> {
  const picked = await pickFiles(true);
  if (picked.length === 0) return false;
  const names = new Set(picked.map(({ name }) => name));
  void read([...before.files.filter(({ name }) => !names.has(name)), ...picked], before);
  return true;
}
