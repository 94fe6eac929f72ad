import { create } from 'zustand';
import { chooseTextFiles, type Chosen } from './choose-text-files';

/** Carries files to the Import screen: a browser opens its picker only from a tap. */
export const useChosenFiles = create<Chosen | null>(() => null);

/** Resolves to whether any were chosen. `kept` stay, unless one of the same name replaces them. */
export async function chooseToImport(kept?: Chosen | null): Promise<boolean> {
  const chosen = await chooseTextFiles(true);
  if (!chosen) return false;
  if (chosen.ok && kept?.ok) {
    const names = new Set(chosen.value.map(({ name }) => name));
    chosen.value.unshift(...kept.value.filter(({ name }) => !names.has(name)));
  }
  useChosenFiles.setState(chosen, true);
  return true;
}
