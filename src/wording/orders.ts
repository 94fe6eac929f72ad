import { turnedAsSeen, type Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { spottingsOf, type Spotting } from '@/yard/spotting';
import { labelInOrder, type Instruction } from './instruction';
import { listOf, trackTitle } from './names';
import { instructionsFor } from './rules';
import { describePlace } from './targets';

export function describeSpotting(layout: Layout, { trackId, targets }: Spotting): Instruction {
  const title = 'Place each car at its spot';
  const places = targets.map(
    (target) => `${labelInOrder(layout, target.carId)} at ${describePlace(layout, target)}`,
  );
  const text = `before you draw away, as this is the last move on ${trackTitle(layout, trackId)}: ${listOf(places)}`;
  const carIds = targets.map(({ carId }) => carId);
  return {
    action: `${title}, ${text}`,
    trackId,
    placard: { title, text, carIds: turnedAsSeen(layout, carIds) },
  };
}

/** Gives all that is done at a step of this plan, by the step's index. */
export function ordersOf(layout: Layout, plan: Plan): (index: number) => Instruction[] {
  const { steps } = replayPlan(layout, plan);
  const spottings = spottingsOf(layout, plan);
  return (index) => {
    const orders = instructionsFor(layout, steps[index]!);
    for (const spotting of spottings.filter((each) => each.index === index)) {
      // A track that no order names is the one that the locomotive is about to leave.
      const last = orders.map(({ trackId }) => trackId).lastIndexOf(spotting.trackId);
      orders.splice(last + 1, 0, describeSpotting(layout, spotting));
    }
    return orders;
  };
}
