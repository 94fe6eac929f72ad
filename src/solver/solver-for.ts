import { isTrackPlan, type Layout } from '@/yard/layout';
import { findObstacles } from '@/yard/rules';
import type { LayoutSolver } from './layout-solver';
import { listCandidates as listForOneLead } from './one-lead/candidates';
import { makeModel as modelOneLead } from './one-lead/model';
import { listCandidates as listForTrackPlan } from './track-plan/candidates';
import { makeModel as modelTrackPlan } from './track-plan/model';

const ONE_LEAD = { findObstacles, makeModel: modelOneLead, listCandidates: listForOneLead };
const TRACK_PLAN = { findObstacles, makeModel: modelTrackPlan, listCandidates: listForTrackPlan };

/** The one place where the solver asks which kind a layout is. */
export const solverFor = (layout: Layout): LayoutSolver =>
  isTrackPlan(layout) ? TRACK_PLAN : ONE_LEAD;
