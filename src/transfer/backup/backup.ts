export { readBackup } from './read';
export { writeBackup } from './write';
export { fitBackup } from './size';
