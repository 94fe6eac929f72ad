/** Files going in and out, written once for Jest and the browser. */
import { enterLayout, move, seeCars, seeSteps, startPlan } from './drivers';
import { ALDER } from './jmri';

async function select(user, label, option) {
  await user.tap(new RegExp(`^${label}: `));
  await user.tap(option, 'radio');
}

export const TRANSFER_FLOWS = {
  async 'back up, wipe, import and carry on planning'(user) {
    await startPlan(user, { targets: [['Z', 'B', 1]] });
    await move(user, 'Y', 'B');
    await user.relaunch();
    const backup = await user.takesFile('Back up');
    await user.reinstalls();
    await user.sees('No layouts yet');

    await user.choosesFiles('Import', [{ ...backup, text: backup.text.slice(0, 500) }]);
    await user.sees('The file is cut short or damaged.');
    await user.choosesFiles('Choose other files', [backup]);
    await user.sees('2 tracks · 3 cars · 1 plan');
    await user.tap('Add');
    await user.sees('Added “Mill Yard”');
    await user.choosesFiles('Import', [backup]);
    await user.sees('Skipped');
    await user.tap('Back');
    await user.tap('Plans for Mill Yard');
    await user.tap(/1 step · 0\/1 met/);
    await move(user, 'Z', 'B');
    await user.sees('1/1 met');
    await seeSteps(user, ['cars X,Y from Track A to Track B', 'car Z from Track A to Track B']);

    await user.relaunch();
    await user.tap('More for Mill Yard');
    const shared = await user.takesFile('Share layout');
    await user.choosesFiles('Import', [shared]);
    await user.sees('Skipped');
    await user.tap('Back');
    await user.choosesFiles('Import', [backup]);
    await user.tap('Add');
    await user.tap('Plans for Mill Yard (copy)');
    await user.tap(/1 step/);
    await seeCars(user, { A: 'Z', B: 'XY' });
  },

  async 'pasted rows are mended, added, and exported to a file that imports again'(user) {
    await enterLayout(user, { cars: 'X' });
    await user.tap(/^Mill Yard, /);
    await user.tap('Cars from a spreadsheet');
    await user.fill('Pasted rows', 'Car\tLength\n=1+1\t5 1/2\nB&O 7\tlong\nx\t6');
    await user.tap('Preview');
    await select(user, 'Unit', 'Inches');
    await user.sees('2 rows cannot be read');
    await user.hears('Row 2: =1+1, 14 cm + 0 cm clearance');
    await user.tap('Row 3: B&O 7 | long, Length: Enter a number');
    await user.fill('Car length', '6');
    await user.tap('Use this row');
    await user.tap('Leave bad rows out');
    await user.tap('Add 2 cars');
    await user.readsField('Car 3 length', '15.2');
    const csv = await user.takesFile('Export CSV');
    await user.tap('Save');

    await user.choosesFiles('Import', [csv]);
    await select(user, 'Add the cars to', 'Mill Yard');
    await user.sees('3 rows cannot be read');
    await select(user, 'Add the cars to', 'A new layout');
    await user.tap('Add');
    await user.sees('Enter a length in cm');
    await user.fill('Locomotive length', '15');
    await user.fill('Lead length', '60');
    await user.tap('Add');
    await user.sees('Edit layout');
    await user.readsField('Layout name', 'Mill Yard - cars');
    await user.readsField('Car 2 label', '=1+1');
  },

  async 'a JMRI location becomes a layout and a first plan'(user) {
    const [locations, cars] = ALDER;
    await user.choosesFiles('Import', [cars]);
    await user.sees(/The tracks are in OperationsLocationRoster/);
    await user.choosesFiles('Add more files', [locations]);
    await select(user, 'Location', 'Alder Yard');
    await select(user, 'Unit', 'Prototype feet');
    await select(user, 'Scale', 'HO (1:87.1)');
    await user.hears('Ice & Coal, 46.2 cm');
    await user.sees('Check the order on each track');
    await user.readsField('Short label for STL&SF 126873', 'STL&SF126873');
    await user.fill('Short label for STL&SF 126873', 'Frisco 873');
    await user.fill('Locomotive length', '15');
    await user.tap('Convert Lead length');
    await user.tap('Inches', 'radio');
    await user.fill('Amount', '36 1/2');
    await user.tap('Fill in');
    await user.readsField('Lead length', '92.7');
    await user.tap('Add');
    await user.sees(/^Tap cars in order/);
    await user.tap('Start');
    await user.hears('Undo');
    await user.hears(/^Car Frisco 873, Track Arrival position 2, 17.5/);
    await user.hears('B&O 000001 to Track Ice & Coal, remaining');
  },
};
