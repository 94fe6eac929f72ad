/** The words that depend on a layout's kind, as `yard/rules.ts` holds the rules that do. */
import { isTrackPlan, type Layout } from '@/yard/layout';
import { LEAD_WORDS } from './one-lead';
import { TRACK_PLAN_WORDS } from './track-plan/words';
import type { Terms, Words } from './words';

export { describeHowToMove, describeOption, describeRules } from './one-lead';
export { trackInSentence } from './one-lead';
export type { Terms };

const wordsFor = (layout: Layout): Words => (isTrackPlan(layout) ? TRACK_PLAN_WORDS : LEAD_WORDS);

export const termsFor = (layout: Layout): Terms => wordsFor(layout).terms;

/** A track as the subject of a refusal. */
export const trackAsSubject: Words['trackAsSubject'] = (layout, trackId) =>
  wordsFor(layout).trackAsSubject(layout, trackId);

/** A stored side of a track as the user sees it: "the right end", or "the lead end". */
export const describeEnd: Words['describeEnd'] = (layout, side, trackId) =>
  wordsFor(layout).describeEnd(layout, side, trackId);

/** The locomotive and the tracks. */
export const measurementsOf: Words['measurementsOf'] = (layout, rules) =>
  wordsFor(layout).measurementsOf(layout, rules);

/** A step in two parts, of which the second may be empty. `cars` names the cut, where a step has one. */
export const phrasesFor: Words['phrasesFor'] = (layout, step, cars) =>
  wordsFor(layout).phrasesFor(layout, step, cars);

/** A step in brief, over its instructions. */
export const headingFor: Words['headingFor'] = (layout, step, cars) =>
  wordsFor(layout).headingFor(layout, step, cars);

/** The rules of a job, for a guest. */
export const describeWorking: Words['describeWorking'] = (layout, rules) =>
  wordsFor(layout).describeWorking(layout, rules);

/** What to do at the layout, in the order in which it is done. */
export const instructionsFor: Words['instructionsFor'] = (layout, step, name) =>
  wordsFor(layout).instructionsFor(layout, step, name);

export const describeTrainLength: Words['describeTrainLength'] = (layout, step) =>
  wordsFor(layout).describeTrainLength(layout, step);
