import { LEAD, type TrackId } from '@/yard/layout';
import { fieldKey } from './draft';

/** The key of the editor's field for the length of a track or the lead. */
export const lengthField = (trackId: TrackId): string =>
  trackId === LEAD ? 'lead' : fieldKey(trackId, 'length');
