import { toCentimetres } from '@/yard/length';
import type { LayoutWithPlans, Plan } from '@/yard/plan';
import type { LayoutRecord, PlanRecord } from './format';

const makePlanRecord = (plan: Plan): PlanRecord => ({
  id: plan.id,
  name: plan.name,
  parentPlanId: plan.parentPlanId,
  branchedAtStep: plan.branchedAtStep,
  countLocoOnLead: plan.countLocoOnLead,
  holdOnLead: plan.holdOnLead,
  initialState: plan.start as PlanRecord['initialState'],
  targets: plan.targets.map(({ carId, trackId, order }) => ({
    carId,
    targetTrackId: trackId,
    targetOrder: order,
  })),
  steps: plan.moves.map(({ from, to, carIds }) => ({
    fromTrackId: from,
    toTrackId: to,
    carIds: [...carIds],
  })),
  par: plan.par,
  stepsRun: plan.stepsRun,
  createdAt: plan.createdAt,
  updatedAt: plan.updatedAt,
});

export const makeRecord = ({ layout, plans }: LayoutWithPlans): LayoutRecord => ({
  id: layout.id,
  name: layout.name,
  locoLengthCm: toCentimetres(layout.locoLength),
  leadLengthCm: toCentimetres(layout.leadLength),
  createdAt: layout.createdAt,
  updatedAt: layout.updatedAt,
  tracks: layout.tracks.map(({ id, name, length, connected }) => ({
    id,
    name,
    lengthCm: toCentimetres(length),
    connectedToLead: connected,
  })),
  cars: layout.cars.map(({ id, label, length, clearance }) => ({
    id,
    label,
    lengthCm: toCentimetres(length),
    clearanceCm: toCentimetres(clearance),
  })),
  plans: plans.map(makePlanRecord),
});

/** Takes a record that has been through its schema, so that its lengths are millimetres. */
export function parseRecord(record: LayoutRecord): LayoutWithPlans {
  const { locoLengthCm, leadLengthCm, tracks, cars, plans, ...fields } = record;
  return {
    layout: {
      ...fields,
      locoLength: locoLengthCm,
      leadLength: leadLengthCm,
      tracks: tracks.map(({ id, name, lengthCm, connectedToLead }) => ({
        id,
        name,
        length: lengthCm,
        connected: connectedToLead,
      })),
      cars: cars.map(({ id, label, lengthCm, clearanceCm }) => ({
        id,
        label,
        length: lengthCm,
        clearance: clearanceCm,
      })),
    },
    plans: plans.map(({ initialState, steps, targets, ...plan }) => ({
      ...plan,
      layoutId: record.id,
      start: initialState,
      moves: steps.map((step) => ({
        from: step.fromTrackId,
        to: step.toTrackId,
        carIds: step.carIds,
      })),
      targets: targets.map(({ carId, targetTrackId, targetOrder }) => ({
        carId,
        trackId: targetTrackId,
        order: targetOrder,
      })),
    })),
  };
}
