export { openLibrary } from '@/storage/open-library';
export { contentsOf, yard } from './samples';
