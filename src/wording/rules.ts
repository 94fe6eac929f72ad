/** The words that depend on a layout's kind, as `yard/rules.ts` holds the rules that do. */
import { isTrackPlan, type Layout, type TrackId } from '@/yard/layout';
import { trackTitle } from './names';
import { LEAD_TERMS, trackAsSubject as asLeadSubject } from './one-lead';

export { describeHowToMove, describeOption, describeRules } from './one-lead';
export { describeLeg, describeTrainLength, measurementsOf, phrasesFor } from './one-lead';
export { trackInSentence } from './one-lead';

export type Terms = typeof LEAD_TERMS;

export const termsFor = (_layout: Layout): Terms => LEAD_TERMS;

export const trackAsSubject = (layout: Layout, trackId: TrackId): string =>
  (isTrackPlan(layout) ? trackTitle : asLeadSubject)(layout, trackId);
