import { runOn } from '../../tools/hermes';
import { layout, otherYard, plan, shuttle } from './samples';

test('the storage starts, saves and loads on the Hermes VM', () => {
  const [contents] = runOn('hermes', require.resolve('./on-hermes'), null);
  expect(JSON.parse(contents)).toEqual([{ layout, plans: [shuttle(plan)] }, otherYard('other')]);
});
