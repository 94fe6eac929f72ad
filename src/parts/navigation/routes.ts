import { router, type Href } from 'expo-router';
import { APP_FOLDER } from '@/device/app-folder';
import type { TopicId } from '@/manual/contents';

// The router takes the app's folder off the front of a link, even where /planner is meant as a route.
const to = (path: string, params: Record<string, string | number> = {}): Href => ({
  pathname: APP_FOLDER + path,
  params,
});

export const routes = {
  help: (topic: TopicId) => to('/help', { topic }),
  importFiles: () => to('/import'),
  newLayout: () => to('/layout'),
  /** `field` is the key of the field to begin at, and `note` says what to change there. */
  layout: (id: string, field?: string, note?: string) =>
    to('/layout', { id, ...(field && { field }), ...(note && { note }) }),
  plans: (layout: string) => to('/plans', { layout }),
  newPlan: (layout: string) => to('/setup', { layout }),
  nextPlan: (plan: string, step: number) => to('/setup', { plan, step }),
  setup: (plan: string) => to('/setup', { plan }),
  placeCars: (plan: string) => to('/setup', { plan, tab: 'Cars' }),
  planner: (plan: string) => to('/planner', { plan }),
  history: (plan: string) => to('/history', { plan }),
  run: (plan: string) => to('/run', { plan }),
  sheets: (plan: string) => to('/sheets', { plan }),
  dealFromPlan: (plan: string) => to('/deal', { plan }),
  dealOnLayout: (layout: string) => to('/deal', { layout }),
  compare: (plans: readonly string[]) => to('/compare', { plans: plans.join(',') }),
};

/** Shows a plan in the Planner that is already open, or else in place of the current screen. */
export const showInPlanner = (planId: string): void => router.dismissTo(routes.planner(planId));
