import { openLibraryOn } from './library/library';
import type { Library } from './library-types';
import { platform } from './platform/platform';

/** Rejects when the database will not open, and leaves it untouched. May be called again. */
export const openLibrary = (): Promise<Library> => openLibraryOn(platform);
