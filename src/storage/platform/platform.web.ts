import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { DATABASE_NAME, FORMAT_VERSION, NewerFormatError } from './errors';
import type { Backend, Platform } from './platform-types';

/** An empty database carries the format's version. Held open, it makes a newer app wait. */
function openBackend(): Promise<Backend> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME, FORMAT_VERSION);
    request.onerror = () =>
      reject(request.error?.name === 'VersionError' ? new NewerFormatError() : request.error);
    request.onsuccess = () =>
      resolve({
        storage: getRxStorageDexie({ chromeTransactionDurability: 'strict' }),
        close: async () => request.result.close(),
      });
  });
}

const askBeforeLeaving = (event: Event): void => event.preventDefault();

export const platform: Platform = {
  databaseName: DATABASE_NAME,
  openBackend,
  isShared: true,
  // Browsers withhold locks and persistence from pages served over plain HTTP.
  lock: globalThis.isSecureContext
    ? async (task) => await navigator.locks.request(DATABASE_NAME, task)
    : undefined,
  onFirstData: () => void navigator.storage?.persist().catch(() => false),
  onPendingChange(isPending) {
    if (isPending) addEventListener('beforeunload', askBeforeLeaving);
    else removeEventListener('beforeunload', askBeforeLeaving);
  },
};
