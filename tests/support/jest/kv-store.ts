/** Stands in for expo-sqlite's key-value store. It outlives a relaunch, but not the test. */
export const items = new Map();

export const Storage = {
  getAllKeysSync: () => [...items.keys()],
  getItemSync: (key) => items.get(key) ?? null,
  setItemSync: (key, text) => void items.set(key, text),
  removeItemSync: (key) => items.delete(key),
};

export function forgetDrafts() {
  // This first writes whatever was waiting for a timer.
  require('@/parts/drafts/drafts').keepDraft('', undefined);
  items.clear();
}
