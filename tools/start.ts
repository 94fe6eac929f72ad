import { expo } from './expo';

expo('start', '--go', ...process.argv.slice(2));
