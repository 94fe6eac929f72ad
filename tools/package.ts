/** Zips the web build in dist/, or in WEB_DIR, into release/ or the folder given. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { archive, ARCHIVE_NAME } from './web/archive';

const folder = process.argv[2] ?? 'release';
const path = join(folder, `${ARCHIVE_NAME}.zip`);
mkdirSync(folder, { recursive: true });
writeFileSync(path, archive(process.env.WEB_DIR ?? 'dist'));
console.log(`Wrote ${path}`);
