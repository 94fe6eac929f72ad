import { Storage } from 'expo-sqlite/kv-store';

/** Small texts that outlive the process, apart from the saved work. */
export const keyValues = {
  keys: (): string[] => Storage.getAllKeysSync(),
  get: (key: string): string | null => Storage.getItemSync(key),
  set: (key: string, text: string): void => Storage.setItemSync(key, text),
  remove: (key: string): void => void Storage.removeItemSync(key),
};
