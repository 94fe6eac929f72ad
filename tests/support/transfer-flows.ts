/** Files going in and out, written once for Jest and the browser. */
import { enterLayout, move, seeCars, seeSteps, startPlan } from './drivers';
import { workbookOf } from './files';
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
    await user.relaunch();
    await user.tap(/^Mill Yard, /);
    await user.tap('Cars from a spreadsheet');
    await user.tap('Preview');
    await user.sees('What unit is the length in?');
    await user.tap('Inches');
    await user.sees('2 rows cannot be read');
    await user.hears('First lengths: =1+1, 14 cm');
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
    await user.sees('3 cars already in the layout.');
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

  async 'a workbook with no lengths asks for them, and knows its cars the second time'(user) {
    const rows = [
      ['Railroad', 'Number', 'Type'],
      ['Southern Pacific', 4522, 'Boxcar'],
      ['Union Pacific', 310, 'Hopper'],
    ];
    const text = Buffer.from(workbookOf({ Freight: rows, Wanted: rows.slice(0, 2) }));
    await user.choosesFiles('Import', [{ name: 'Stock.xlsx', text }]);
    await user.tap('Freight');
    await user.fill('One length for all', '12');
    await user.tap('Convert Length of Boxcar');
    await user.tap('Prototype feet', 'radio');
    await select(user, 'Scale', 'N (1:160)');
    await user.fill('Amount', '40');
    await user.tap('Fill in');
    await user.hears('First lengths: Sou Pac 4522, 7.6 cm; Unio Pac 310, 12 cm');
    await user.tap('“Hopper”: Open hopper, 1 car');
    await user.tap('Covered hopper', 'radio');
    await user.fill('Locomotive length', '15');
    await user.fill('Lead length', '60');
    await user.tap('Add');
    await user.readsField('Car 1 label', 'Sou Pac 4522');
    await user.relaunch();
    await user.tap(/^Stock, /);
    await user.hears('Car 1 kind, colour and note: boxcar');
    await user.hears('Car 2 kind, colour and note: covered hopper');
    await user.fill('Car 1 label', 'SP 4522');
    await user.tap('Cars from a spreadsheet');
    await user.fill('Pasted rows', 'Label,Length (ft)\nSouthern Pacific 4522,40\nGN 7,50');
    await user.tap('Preview');
    await user.sees(/^As in this layout/);
    await user.tap('N (1:160)');
    await user.tap('Add 1 car');
    await user.readsField('Car 3 length', '9.5');
  },

  async 'a JMRI location becomes a layout and a first plan'(user) {
    const [locations, cars, settings] = ALDER;
    await user.choosesFiles('Import', [cars]);
    await user.sees(/The tracks are in OperationsLocationRoster/);
    await user.choosesFiles('Add more files', [locations]);
    await select(user, 'Location', 'Alder Yard');
    await select(user, 'Unit', 'Prototype metres');
    await select(user, 'Scale', 'HO (1:87.1)');
    await user.fill('Locomotive length', '15');
    await user.choosesFiles('Add more files', [{ ...settings, text: settings.text.slice(0, -9) }]);
    await user.sees('“Operations.xml” cannot be imported');
    await user.choosesFiles('Add more files', [
      settings,
      { name: 'Panel.xml', text: '<?xml?><a/>' },
    ]);
    await user.sees('Changed to prototype feet, as Operations.xml says.');
    await user.readsField('Locomotive length', '15');
    await user.hears('Ice & Coal, 46.2 cm');
    await user.sees('Check the order on each track');
    await user.readsField('Short label for STL&SF 126873', 'STL&SF126873');
    await user.fill('Short label for STL&SF 126873', 'Frisco 873');
    await user.tap('“Red”: Red, 3 cars');
    await user.tap('Oxide red', 'radio');
    await user.hears('“Red”: Oxide red, 3 cars');
    await user.tap('Convert Lead length');
    await user.tap('Inches', 'radio');
    await user.fill('Amount', '36 1/2');
    await user.tap('Fill in');
    await user.readsField('Lead length', '92.7');
    await user.tap('Add');
    await user.sees(/^Tap cars in order/);
    await user.tap('Start');
    await user.hears('Undo');
    await user.hears(/^Car Frisco 873, Arrival position 2, 17.5/);
    await user.hears('B&O 000001 to Ice & Coal, remaining');
  },
};
