import { isDamage } from './errors';
import { DATABASE_NAME, type Platform } from './platform-types';
import { openSqliteBackend } from './sqlite/backend';
import { readNote, writeNote } from './sqlite/notes';

/** Damage to the notes must not keep the user's work shut. */
const countSetAside = (): Promise<number> =>
  readNote('files-set-aside').catch((error: unknown) =>
    isDamage(error) ? 0 : Promise.reject(error),
  );

export const platform: Platform = {
  databaseName: DATABASE_NAME,
  async openBackend() {
    const count = await countSetAside();
    return openSqliteBackend(`${DATABASE_NAME}${count > 0 ? `-${count + 1}` : ''}.db`);
  },
  async setAside() {
    await writeNote('holds-layouts', 0);
    await writeNote('files-set-aside', (await countSetAside()) + 1);
  },
  holdsLayouts: {
    read: async () => (await readNote('holds-layouts')) === 1,
    write: (isSo) => writeNote('holds-layouts', Number(isSo)),
  },
  isShared: false,
};
