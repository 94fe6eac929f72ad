/** The words that depend on a layout's kind, as `yard/rules.ts` holds the rules that do. */
import type { Layout } from '@/yard/layout';
import { LEAD_TERMS } from './one-lead';

export { describeHowToMove, describeOption, describeRules } from './one-lead';
export { describeLeg, describeTrainLength, measurementsOf, phrasesFor } from './one-lead';
export { trackAsSubject, trackInSentence } from './one-lead';

export type Terms = typeof LEAD_TERMS;

export const termsFor = (_layout: Layout): Terms => LEAD_TERMS;
