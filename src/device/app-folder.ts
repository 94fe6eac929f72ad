/** Where a web build is served from, such as "/yard". Empty at a site's root, and on a phone. */
export const APP_FOLDER = (globalThis as { APP_FOLDER?: string }).APP_FOLDER ?? '';
