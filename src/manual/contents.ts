import { ACCESS_TOPIC } from './topics/access';
import { BACKUPS_TOPIC } from './topics/backups';
import { COMPARE_TOPIC } from './topics/compare';
import { DEAL_TOPIC } from './topics/deal';
import { DRIVING_TOPIC } from './topics/driving';
import { EVENING_TOPIC } from './topics/evening';
import { HISTORY_TOPIC } from './topics/history';
import { IMPORT_TOPIC } from './topics/import';
import { JMRI_TOPIC } from './topics/jmri';
import { LAYOUT_TOPIC } from './topics/layout';
import { LEAD_RULES_TOPIC } from './topics/lead-rules';
import { LIMITS_TOPIC } from './topics/limits';
import { MISTAKES_TOPIC } from './topics/mistakes';
import { PLANNER_TOPIC } from './topics/planner';
import { PLANS_TOPIC } from './topics/plans';
import { RUN_TOPIC } from './topics/run';
import { SETUP_TOPIC } from './topics/setup';
import { SHEETS_TOPIC } from './topics/sheets';
import { SOLVE_TOPIC } from './topics/solve';
import { START_TOPIC } from './topics/start';
import { TRACK_PLAN_TOPIC } from './topics/track-plan';
import { WORDS_TOPIC } from './topics/words';

/** In reading order. After a change here or to a topic, `npm run manual` rewrites docs/manual.md. */
export const TOPICS = {
  start: START_TOPIC,
  words: WORDS_TOPIC,
  layout: LAYOUT_TOPIC,
  'track-plan': TRACK_PLAN_TOPIC,
  import: IMPORT_TOPIC,
  jmri: JMRI_TOPIC,
  plans: PLANS_TOPIC,
  setup: SETUP_TOPIC,
  evening: EVENING_TOPIC,
  'lead-rules': LEAD_RULES_TOPIC,
  planner: PLANNER_TOPIC,
  driving: DRIVING_TOPIC,
  solve: SOLVE_TOPIC,
  history: HISTORY_TOPIC,
  compare: COMPARE_TOPIC,
  deal: DEAL_TOPIC,
  run: RUN_TOPIC,
  sheets: SHEETS_TOPIC,
  backups: BACKUPS_TOPIC,
  mistakes: MISTAKES_TOPIC,
  access: ACCESS_TOPIC,
  limits: LIMITS_TOPIC,
};

export type TopicId = keyof typeof TOPICS;

export const TOPIC_IDS = Object.keys(TOPICS) as TopicId[];

export const PARTS = [...new Set(TOPIC_IDS.map((id) => TOPICS[id].part))].map((part) => ({
  part,
  ids: TOPIC_IDS.filter((id) => TOPICS[id].part === part),
}));
