import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { readBackup } from '@/transfer/backup/backup';
import { FORMAT_1 } from '../transfer/format-1';
import { failWrites, openDatabaseAsync, pathOf } from '../storage/expo-sqlite';
import { backupOf, car, move, seeCars, track } from '../support/drivers';
import { arriveOn, departFrom } from '../support/evenings';
import { renderApp, restartScreens, runningLibrary, seed } from '../support/jest/app';
import { expoPrint, expoSharing, phone, setLocale } from '../support/jest/phone';
import { user } from '../support/jest/user';
import { makeLayout, makePlan } from '../support/yards';

async function openOn(url, fields) {
  await seed({ layout: makeLayout(fields), plans: [makePlan()] });
  await renderApp(url);
}
const PLANNER = '/planner?plan=plan';
const EDITOR = '/layout?id=layout';

test('a failed write keeps the move, says so, and is retried', async () => {
  await openOn(PLANNER);
  await user.hears('Undo');
  failWrites();
  await move(user, 'Y', 'B');
  await user.sees(/^Could not save/);
  await user.sees(/^Not saved yet/);
  failWrites(false);
  await user.tap('Retry');
  await user.relaunch(PLANNER);
  await seeCars(user, { A: 'Z', B: 'XY' });
});

test('a PDF that fails is reported, and the next is named after its plan', async () => {
  await openOn(PLANNER);
  expoPrint.printToFileAsync.mockRejectedValueOnce(new Error('no printer'));
  await user.tap('Export PDF');
  await user.sees('Could not create PDF');
  await user.tap('Export PDF');
  expect(phone.shared.map(({ name }) => name)).toEqual(['Mill Yard - Morning local.pdf']);
});

test('numbers and paper follow the locale', async () => {
  setLocale('de-DE');
  await openOn(PLANNER, { tracks: { A: 100, B: 80.5 } });
  await user.sees('0 cm used · 80,5 free');
  await user.tap('Export PDF');
  expect(phone.printed).toMatchObject([{ width: 595, height: 842, textZoom: 100 }]);
});

test('what a plan uses cannot be deleted, and the rest can', async () => {
  await openOn(EDITOR);
  for (const name of ['Delete car 1', 'Delete track 1']) {
    await user.tap(name);
    await user.sees(/^It is used by “Morning local”\./);
    await user.tap('OK');
  }
  await user.tap('Delete track 2');
  await user.hearsOnly(/^Track \d name/, ['Track 1 name']);
});

test('a cancelled share or file picker says nothing, and a failed share says so', async () => {
  await openOn('/');
  await user.tap('Import');
  expect((await user.takesFile('Back up')).name).toMatch(
    /^Shunting Planner backup - [\d-]+\.json$/,
  );
  expect(screen.queryByText(/Could not|Choose files/)).toBeNull();
  expoSharing.shareAsync.mockRejectedValueOnce(new Error('no activity'));
  await user.tap('Back up');
  await user.sees('Could not share the file');
});

test('an import that cannot be written adds nothing, and can be tried again', async () => {
  await renderApp();
  await user.choosesFiles('Import', [backupOf(...FORMAT_1)]);
  await user.sees('Needs review: 1 plan');
  failWrites();
  await user.tap('Add');
  await user.sees(/^Could not save, so nothing was added/);
  expect((await runningLibrary()).store.getState().layouts.size).toBe(0);
  failWrites(false);
  await user.tap('Add');
  await user.relaunch();
  await user.hears('Mühle & <Söhne>, 3 tracks · 2 plans');
});

test('damaged work is reported and kept, and a backup brings it back beside it', async () => {
  await seed(...FORMAT_1);
  const database = await openDatabaseAsync();
  await database.execAsync(`UPDATE documents SET data = json_remove(data, '$.locoLengthCm')`);
  await database.closeAsync();
  await renderApp();
  await user.sees('1 saved item could not be read');
  await user.choosesFiles('Import', [backupOf(...FORMAT_1)]);
  await user.tap('Add');
  await user.relaunch();
  await user.hears('Mühle & <Söhne>, 3 tracks · 2 plans');
  await user.sees('1 saved item could not be read');
});

test('a damaged plan is named unasked, left out of a backup by name, and can be deleted', async () => {
  await seed(...FORMAT_1);
  const database = await openDatabaseAsync();
  await database.execAsync(
    `UPDATE documents SET data = substr(data, 1, 40) WHERE id GLOB 'plan|*'`,
  );
  await database.closeAsync();
  await renderApp();
  await user.sees(/left untouched: the plan “Morning local” of “Mühle & <Söhne>”/);
  await user.tap('Back up');
  await user.sees(/left out of the file: the plan “Morning local”/);
  const [item] = readBackup((await user.takesFile('Include the rest')).text).value;
  expect(item.plans).toEqual([FORMAT_1[0].plans[1]]);
  await user.tap('Delete what is damaged');
  await user.tap('Delete');
  await user.relaunch();
  await user.hears('Mühle & <Söhne>, 3 tracks · 1 plan');
  expect(screen.queryByText(/could not be read/)).toBeNull();
});

test('an emptied file is reported, and a backup can be brought in', async () => {
  await seed(...FORMAT_1);
  writeFileSync(pathOf(), '');
  await renderApp();
  await user.sees('Your saved layouts are gone');
  await user.choosesFiles('Import', [backupOf(...FORMAT_1)]);
  await user.tap('Add');
  await user.hears('Mühle & <Söhne>, 3 tracks · 2 plans');
  expect(screen.queryByText('Your saved layouts are gone')).toBeNull();
});

test('a file that SQLite cannot read is said to be damaged, and can be set aside', async () => {
  const reload = jest.spyOn(globalThis.expo, 'reloadAppAsync').mockResolvedValue();
  writeFileSync(pathOf(), 'junk '.repeat(1000));
  await renderApp();
  await user.sees(/left untouched. Their file is damaged/);
  await user.tap('Set it aside and start empty');
  expect(reload).toHaveBeenCalledTimes(1);
  reload.mockRestore();
  await user.relaunch();
  await user.sees('No layouts yet');
  expect(readFileSync(pathOf(), 'utf8')).toBe('junk '.repeat(1000));
});

test('when Android starts the screens again, the work is there, saved or not', async () => {
  await openOn(PLANNER);
  await user.hears('Undo');
  failWrites();
  await move(user, 'Y', 'B');
  await restartScreens(PLANNER);
  await seeCars(user, { A: 'Z', B: 'XY' });
  failWrites(false);
});

test('changing the start of a plan with steps offers a copy, and keeps the steps', async () => {
  await openOn(PLANNER);
  await move(user, 'X', 'B');
  await user.tap('More');
  await user.tap('Edit setup and targets');
  await user.tap('Cars', 'radio');
  await move(user, 'Z', 'B');
  await user.tap('Save');
  await user.tap('Save as a copy');
  await user.relaunch('/plans?layout=layout');
  await user.hearsOnly(/\d steps?/, ['1 step', '0 steps']);
});

test('a train departs, is found by a label, and is told at once that it does not fit', async () => {
  await openOn('/setup?plan=plan&step=0', { tracks: { A: 100, B: 30 } });
  await departFrom(user, 'A');
  await user.sees('3 cars departed from Track A');
  await arriveOn(user, 'B', async (choose) => {
    await choose('3 cars that left Track A');
    await user.sees('Track B lacks 9 cm');
    await user.tap('Turn round');
    await user.fill('Find cars', 'y');
    await choose('Y');
  });
  await seeCars(user, { B: 'ZX' });
});

test('setup warns of two cars with one order, and makes up a train by taps', async () => {
  await openOn('/setup?plan=plan');
  await user.tap(track('B'));
  await user.tap('In order', 'radio');
  for (const label of 'ZX') await user.tap(car(label));
  await user.hears(/^Car X,.*target Track B, position 2/);
  await user.tap(track('B'));
  await user.tap(car('Y'));
  await user.tap('Track B', 'radio');
  await user.fill('Target order', '2');
  await user.tap('Done');
  await user.sees(/cannot both be in position 2 on Track B/);
});

test('a screen that throws gives a way home', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  const replay = jest.spyOn(require('@/yard/metrics'), 'longestTrain').mockImplementation(() => {
    throw new Error('derailed');
  });
  await openOn(PLANNER);
  await user.sees('This screen could not be shown');
  await user.tap('Go to layouts');
  await user.hears('Mill Yard, 2 tracks · 1 plan');
  replay.mockRestore();
  complaints.mockRestore();
});
