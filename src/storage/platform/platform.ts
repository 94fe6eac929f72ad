import { DATABASE_NAME } from './errors';
import type { Platform } from './platform-types';
import { openSqliteBackend } from './sqlite/backend';

export const platform: Platform = {
  databaseName: DATABASE_NAME,
  openBackend: () => openSqliteBackend(`${DATABASE_NAME}.db`),
  isShared: false,
};
