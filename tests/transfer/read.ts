/** Reads files as the Import screen does. It runs on Hermes too, so it uses nothing of Node's. */
import { readFiles } from '@/transfer/files';
import { jmriYard } from '@/transfer/jmri/yard';
import { describeRefusal } from '@/transfer/refusal';
import { outcomeOf } from '@/transfer/roster/outcome';

export const sourceOf = ({ name = 'cars.csv', bytes }) => ({
  name,
  size: bytes.length,
  bytes: async () => bytes,
});

const inCentimetres = (cars) =>
  cars.map(({ label, length, clearance }) => [label, length / 10, clearance / 10]);

/**
 * Gives `{ refused }`, or `{ asked, cars, bad }`. `reply` picks a reply to each question, and
 * without one the reading stops there.
 */
export async function importFiles(files, { reply, answers = {}, layout } = {}) {
  const found = await readFiles(files.map(sourceOf));
  if (!found.ok) return { refused: describeRefusal(found.fault) };
  const { items, railway, sheets } = found.value;
  if (items) return { asked: [], cars: inCentimetres(items[0]?.layout.cars ?? []), bad: [] };
  if (railway) {
    const measure = { unit: railway.unit ?? 'ft', scale: railway.scale ?? 'HO' };
    const yard = jmriYard(railway, railway.locations[0], measure);
    if (!yard.ok) return { refused: describeRefusal(yard.fault) };
    return { asked: [], cars: inCentimetres(yard.value.cars), bad: [] };
  }
  const asked = [];
  let outcome = outcomeOf(sheets, answers, layout);
  while (outcome.question) {
    if (asked.push(outcome.question.title) > 10) throw new Error('The questions never end');
    const chosen = reply?.(outcome.question, outcome.table?.settled.doubts[0]);
    if (!chosen) break;
    answers = { ...answers, ...chosen.answers };
    outcome = outcomeOf(sheets, answers, layout);
  }
  const { table, added } = outcome;
  if (table?.lacksLengths) asked.push('How long are the cars?');
  const bad = table?.lacksLengths ? [] : (table?.rows ?? []).flatMap(({ faults }) => faults ?? []);
  const read = { asked, cars: inCentimetres(added), bad };
  // Not enumerable, so that a test can compare all the rest.
  return Object.defineProperty(read, 'outcome', { value: outcome });
}
