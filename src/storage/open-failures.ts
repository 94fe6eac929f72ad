import { platform } from './platform/platform';

export { DamagedFileError, NewerFormatError, OlderTabError } from './platform/errors';

/** After a `DamagedFileError`: leaves that file as it is, and has the next open begin a new one. */
export const setDamagedFileAside = async (): Promise<void> => platform.setAside?.();
