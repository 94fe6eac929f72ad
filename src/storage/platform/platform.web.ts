import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { FORMAT_VERSION } from '@/records/upgrades';
import { NewerFormatError, OlderTabError } from './errors';
import { DATABASE_NAME, type Backend, type Platform } from './platform-types';

const HOLDS_LAYOUTS = `${DATABASE_NAME}-holds-layouts`;

/** An empty database carries the format's version. Held open, it keeps a newer app out. */
function openBackend(): Promise<Backend> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME, FORMAT_VERSION);
    request.onerror = () =>
      reject(request.error?.name === 'VersionError' ? new NewerFormatError() : request.error);
    request.onblocked = () => {
      request.onsuccess = () => request.result.close();
      reject(new OlderTabError());
    };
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
  holdsLayouts: {
    read: async () => localStorage.getItem(HOLDS_LAYOUTS) === 'true',
    write: async (isSo) => localStorage.setItem(HOLDS_LAYOUTS, String(isSo)),
  },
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
