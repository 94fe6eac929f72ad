import type { Library } from './library-types';
import { openLibraryOn } from './library/library';
import { platform } from './platform/platform';

let opening: Promise<Library> | undefined;

async function openUntilClosed(): Promise<Library> {
  const forget = (): void => void (opening = undefined);
  const library = await openLibraryOn(platform).catch((error: unknown) => {
    forget();
    throw error;
  });
  let closing: Promise<void> | undefined;
  return { ...library, close: () => (closing ??= library.close().finally(forget)) };
}

/**
 * The one library of this process. Android can start the screens again while it lives on, and RxDB
 * refuses a second open (DB8). Rejects when the database will not open, and may be called again.
 */
export const openLibrary = (): Promise<Library> => (opening ??= openUntilClosed());
