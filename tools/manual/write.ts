/** Writes the manual from the topics that Help shows. */
import { writeFileSync } from 'node:fs';
import { MANUAL_FILE, manualMarkdown } from './markdown';

writeFileSync(MANUAL_FILE, manualMarkdown());
