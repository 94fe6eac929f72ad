import { LOCO } from '@/yard/layout';
import { DEFAULT_RULES } from '@/yard/rules';
import { makeLayout } from './yards';

/** As `makeLayout`, with joins as "West-Main West-Loop". */
export function makeTrackPlan({ joins, keepClear = [], ...fields }) {
  const layout = makeLayout({ lead: 0, ...fields });
  return {
    ...layout,
    tracks: layout.tracks.map((track) =>
      keepClear.includes(track.id) ? { ...track, keepClear: true } : track,
    ),
    joins: (joins.match(/\S+/g) ?? [])
      .map((join) => join.split('-'))
      .map(([left, right]) => ({ left, right })),
  };
}

/** A state from "X * Y" for each track, where the star is the locomotive. */
export const standing = (rows) =>
  Object.fromEntries(
    Object.entries(rows).map(([trackId, row]) => [
      trackId,
      (row.match(/\S+/g) ?? []).map((id) => (id === '*' ? LOCO : id)),
    ]),
  );

export const drive = (go, line, leave = {}) => ({ go, line: line.split(' '), leave });

/** Two ends of 30 cm, and two roads of 40 cm between them. Cars take 13 cm, and the locomotive 15. */
export const runRound = (fields = {}) =>
  makeTrackPlan({
    tracks: { West: 30, Main: 40, Loop: 40, East: 30 },
    joins: 'West-Main West-Loop Main-East Loop-East',
    ...fields,
  });

export const yardOf = (layout, rows) => ({ layout, rules: DEFAULT_RULES, state: standing(rows) });
