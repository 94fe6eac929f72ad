export { readBackup } from './read';
export { writeBackup } from './write';
