import type { Layout } from '@/yard/layout';
import { DEFAULT_RULES } from '@/yard/rules';
import type { Drawing } from '../drawing';
import { letteredSizes } from '../sizes';
import { drawTrackPlan } from './draw';

const PITCH = 40;
/** That of the widest plate, so that no name changes it. */
const RAIL = 104;
/** Room for a button on a rail's end. */
const MARGIN = 16;

/** The tracks alone, all drawn alike, so that the picture keeps still while lengths are typed. */
export function drawBarePlan(layout: Layout, width: number, text: number): Drawing {
  const lettered = letteredSizes([], { width, pitch: PITCH * text, text, hasBadges: false });
  const sizes = { ...lettered, carHeight: 2, captionHeight: 14, margin: MARGIN };
  const length = (RAIL * sizes.text) / sizes.scale;
  const tracks = layout.tracks.map((track) => ({ ...track, length }));
  return drawTrackPlan(
    { layout: { ...layout, tracks, cars: [] }, rules: DEFAULT_RULES, state: {} },
    sizes,
  );
}
