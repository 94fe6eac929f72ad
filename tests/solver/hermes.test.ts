import { runOn } from '../../tools/hermes';
import { main } from '../support/on-hermes';

test('the rules, the solver and the sheet give the same on Hermes as on Node', () => {
  const onNode = [];
  main(null, (line) => onNode.push(line));
  expect(runOn('hermes', 'tests/support/on-hermes.ts', null)).toEqual(['6/6 met', onNode[1]]);
});
