import { isTrackPlan } from '@/yard/layout';
import type { Drawing, Subject } from './drawing';
import { drawLeadYard } from './lead-yard';
import type { Sizes } from './sizes';
import { drawTrackPlan } from './track-plan/draw';

export const drawYard = (subject: Subject, sizes: Sizes): Drawing =>
  (isTrackPlan(subject.layout) ? drawTrackPlan : drawLeadYard)(subject, sizes);
