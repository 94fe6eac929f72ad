import { branchPlan } from '@/yard/plan';
import { NOW, target } from '../support/yards';
import { layout, otherYard, plan, shuttle, without, yard } from './samples';

const edited = { ...without(without(layout, 'W'), 'C'), name: 'Edited' };
const retargeted = { ...shuttle(plan), targets: [target('Y', 'C', 2)] };
const branch = branchPlan(plan, 1, { id: 'plan-branch', now: NOW });
const imported = [otherYard('new'), otherYard('newer')];

/** Each starts from `[yard]`, and says what the library holds once it is done. */
export const scenarios = {
  'a layout save': {
    act: (library) => library.saveLayout(edited),
    after: [{ layout: edited, plans: [plan] }],
  },
  'a plan save': {
    act: (library) => library.savePlan(retargeted),
    after: [{ layout, plans: [retargeted] }],
  },
  'a new layout': {
    act: (library) => library.saveLayout(imported[0].layout),
    after: [yard, { layout: imported[0].layout, plans: [] }],
  },
  'a branch': {
    act: (library) => library.savePlan(branch),
    after: [{ layout, plans: [plan, branch] }],
  },
  'a plan delete': { act: (library) => library.deletePlan('plan'), after: [{ layout, plans: [] }] },
  'a layout delete': { act: (library) => library.deleteLayout('layout'), after: [] },
  'an import': { act: (library) => library.addAll(imported), after: [yard, ...imported] },
};
