/** What the app should hold, in the plainest terms. It shares no code with the app. */
export const TRACKS = ['A', 'B', 'C'];

export const freshLayout = () => ({
  name: 'Mill Yard',
  cars: ['X', 'Y', 'Z', 'V', 'W'],
  lead: 100,
  plans: [{ name: 'Morning local', moves: [], targets: { X: 'B', Y: 'C' } }],
});

/** V and W are spare. Every cut fits everywhere. */
export function yardAfter(moves) {
  const yard = { A: ['X', 'Y', 'Z'], B: [], C: [] };
  for (const { from, to, cars } of moves) yard[to].unshift(...yard[from].splice(0, cars.length));
  return yard;
}

/** The same terms, read from a backup file. */
export function readModel(text) {
  const byName = (a, b) => (a.name < b.name ? -1 : 1);
  const layouts = JSON.parse(text).layouts.map(({ name, cars, leadLengthCm, plans }) => ({
    name,
    cars: cars.map(({ label }) => label),
    lead: leadLengthCm,
    plans: plans.map(({ name, steps, targets }) => ({
      name,
      moves: steps.map((step) => ({
        from: step.fromTrackId,
        to: step.toTrackId,
        cars: step.carIds,
      })),
      targets: Object.fromEntries(targets.map((each) => [each.carId, each.targetTrackId])),
    })),
  }));
  return layouts.map((layout) => ({ ...layout, plans: layout.plans.sort(byName) })).sort(byName);
}
