jest.mock('node:child_process', () => ({ spawnSync: jest.fn(() => ({ status: 0 })) }));

function start(...args) {
  jest.resetModules();
  jest.replaceProperty(process, 'argv', ['node', 'start', ...args]);
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  require('../../tools/start');
  const [, [, ...expoArgs], { env }] = require('node:child_process').spawnSync.mock.lastCall;
  return { expoArgs, env, printed: log.mock.calls.join() };
}

afterEach(() => jest.restoreAllMocks());

test('the server starts offline, and says what an iPhone needs', () => {
  expect(start()).toMatchObject({
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    printed: expect.stringContaining('npm start -- --signed-in'),
  });
});

test('signed in, Expo may reach its account, and still sends no telemetry', () => {
  expect(start('--signed-in', '--clear')).toMatchObject({
    expoArgs: ['start', '--go', '--clear'],
    env: { EXPO_OFFLINE: '0', EXPO_NO_TELEMETRY: '1' },
  });
});
