import { runOn } from '../tools/hermes';
import { cleanUp, open, storedContents } from './storage/harness';
import { layout, plan, yard } from './storage/samples';
import { main } from './support/on-hermes';

jest.mock('expo-sqlite', () => require('./storage/expo-sqlite'));

test('the rules, the solver and the sheet give the same on Hermes as on Node', () => {
  const onNode = [];
  main(null, (line) => onNode.push(line));
  expect(runOn('hermes', 'tests/support/on-hermes.ts', null)).toEqual(['6/6 met', onNode[1]]);
});

// The VM has no SQLite, so the storage runs on Node without what Hermes lacks.
test('the storage starts, saves and loads without the globals that Hermes lacks', async () => {
  const lacking = [
    [Array.prototype, 'toSorted'],
    [Object.getPrototypeOf(crypto), 'subtle'],
    ...['WebAssembly', 'BroadcastChannel', 'FinalizationRegistry', 'structuredClone'].map(
      (name) => [globalThis, name],
    ),
  ].map(([owner, name]) => [owner, name, Object.getOwnPropertyDescriptor(owner, name)]);
  for (const [owner, name] of lacking) delete owner[name];
  try {
    const library = await open();
    library.saveLayout(layout);
    library.savePlan(plan);
    await library.flush();
    expect(await storedContents()).toEqual([yard]);
  } finally {
    for (const [owner, name, was] of lacking) if (was) Object.defineProperty(owner, name, was);
    await cleanUp();
  }
});
