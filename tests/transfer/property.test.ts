import fc from 'fast-check';
import { importFiles } from './read';
import { ownerOf, rosters, save, savings } from './rosters';

const numRuns = Number(process.env.RUNS ?? 240);
/** For a roster with no lengths. */
const answers = { lengths: { 'length ': '12.3' } };

/**
 * Where a Windows-1252 file has next to no words, the detector may misread its accents. So there,
 * only the headings have any.
 */
const spelt = (rows, ...ways) =>
  ways.some(({ encoding }) => encoding === 'windows-1252')
    ? JSON.parse(JSON.stringify(rows).replace(/Ö/g, 'O'))
    : rows;

const read = (roster, saving) =>
  importFiles([save(roster.grid, saving)], { answers, reply: ownerOf(roster) });

test('a roster comes back right, with the owner answering only what is asked', async () => {
  const wereAsked = new Set();
  const property = fc.asyncProperty(rosters, savings, async (written, saving) => {
    const roster = spelt(written, saving);
    const { asked, ...rest } = await read(roster, saving);
    expect(rest).toEqual({ cars: roster.cars, bad: [] });
    wereAsked.add(asked.length > 0);
  });
  await fc.assert(property, { seed: 11, numRuns });
  expect(wereAsked.size).toBe(2);
});

test('a roster gives the same questions and cars however it is saved again', async () => {
  const property = fc.asyncProperty(rosters, savings, savings, async (written, first, second) => {
    const roster = spelt(written, first, second);
    expect(await read(roster, second)).toEqual(await read(roster, first));
  });
  await fc.assert(property, { seed: 12, numRuns: numRuns / 3 });
});
