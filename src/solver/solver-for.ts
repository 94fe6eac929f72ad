import { findObstacles } from '@/yard/rules';
import type { Layout } from '@/yard/layout';
import type { LayoutSolver } from './layout-solver';
import { listCandidates } from './one-lead/candidates';
import { makeModel } from './one-lead/model';

const ONE_LEAD: LayoutSolver = { findObstacles, makeModel, listCandidates };

/** The one place where the solver asks which kind a layout is. */
export const solverFor = (_layout: Layout): LayoutSolver => ONE_LEAD;
