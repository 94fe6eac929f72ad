import { changed, tidied, type Draft } from '@/parts/layout-form/draft';
import { LOCO, newTrack, type TrackId } from '@/yard/layout';
import { LEAD } from '@/yard/one-lead/places';
import type { Plan } from '@/yard/plan';
import { carsOn } from '@/yard/state';

/** The lead becomes a track on the left, joined to those that were connected to it. */
export function asTrackPlan(draft: Draft, leadId: TrackId): Draft {
  const typed = draft.tracks.filter(({ name, length }) => name.trim() || length.trim());
  const lead = draft.lead || typed.length > 0 ? [newTrack(leadId, 'Lead', draft.lead ?? '')] : [];
  return tidied(
    changed(draft, {
      lead: undefined,
      tracks: [...lead, ...typed.map((track) => ({ ...track, connected: true }))],
      joins: typed
        .filter(({ connected }) => connected)
        .map(({ id }) => ({ left: leadId, right: id })),
    }),
  );
}

/** A plan's job on that track plan. Cars are listed from the lead end, which is now the left. */
export function jobOnTrackPlan(
  plan: Plan,
  leadId: TrackId,
): Pick<Plan, 'name' | 'start' | 'targets'> {
  const { [LEAD]: _onLead, ...inYard } = plan.start;
  const targets = plan.targets.map((target) =>
    target.trackId === LEAD ? { ...target, trackId: leadId } : target,
  );
  return {
    name: plan.name,
    start: { ...inYard, [leadId]: [LOCO, ...carsOn(plan.start, LEAD)] },
    targets: [...targets, { carId: LOCO, trackId: leadId, order: null }],
  };
}
