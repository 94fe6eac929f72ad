/** Visits every screen and dialog, and calls `look` with a name at each. */
import { backupOf } from '../drivers';
import { ALDER } from '../jmri';
import { tap } from './touch';

const ROSTER = {
  name: 'cars.csv',
  text: 'My cars\nRoad,Number,Length (cm)\nSP,4522,14\nSTL&SFX,126873,16.1\nUP,7,long',
};

/** `item` is a layout with two plans; the first has steps, and targets still to meet. */
export async function tour(page, user, item, look) {
  const { layout, plans } = item;
  const stop = async (button, name, role) => {
    await user.tap(button, role);
    await look(name);
  };
  const first = (name, role = 'button') => tap(page.getByRole(role, { name }).first());
  const closeDialog = () =>
    tap(page.getByRole('dialog').last().getByRole('button', { name: 'Close' }));
  const dialog = async (button, name) => {
    await stop(button, name);
    await closeDialog();
  };

  await user.relaunch();
  await look('empty home');
  await stop('Help', 'help');
  await user.tap('Back');
  await user.tap('New layout');
  await user.tap('Draw a track plan');
  await stop('Add a loop', 'track plan editor');
  await user.tap('Spots and kinds');
  await dialog('Add spot', 'spots');
  await user.tap('Back');
  await user.tap('Discard');
  await user.choosesFiles('Import', [{ name: 'notes.pdf', text: '%PDF' }]);
  await look('refusal');
  await user.choosesFiles('Choose other files', ALDER);
  await stop(/^Location: /, 'select');
  await stop('Alder Yard', 'JMRI import', 'radio');
  await user.tap('Back');
  await user.choosesFiles('Import', [ROSTER]);
  await look('roster import');
  await dialog(/^Row 5/, 'mend a row');
  await user.tap('Back');
  await user.choosesFiles('Import', [backupOf(item)]);
  await user.sees('New');
  await look('backup import');
  await stop('Add', 'home');
  await stop(`More for ${layout.name}`, 'layout menu');
  await dialog('Delete', 'confirm');

  await stop(new RegExp(`^${layout.name}, `), 'editor');
  await dialog('Convert Lead length', 'convert');
  await dialog('Add several like this', 'add several');
  await stop('Cars from a spreadsheet', 'spreadsheet');
  await user.choosesFiles('Choose a file', [ROSTER]);
  await look('spreadsheet preview');
  await closeDialog();
  await closeDialog();
  await look('editor cars');

  await stop('Plans', 'plans');
  for (const { name } of plans) await user.tap(`Select ${name}`, 'checkbox');
  await stop('Compare 2', 'compare');
  await user.tap('Back');
  await stop('Deal a job', 'deal');
  await user.tap('Back');
  await stop('New plan', 'new plan');
  await user.tap('Back');

  await stop(new RegExp(`^${plans[0].name}, `), 'planner');
  await first(/^Car /);
  await look('cut chosen');
  await user.tap('Cancel');
  await user.tap('Solve');
  await user.hears('Add to this plan');
  await look('solve');
  await stop('Close', 'planner again');
  await stop('History', 'history');
  await user.tap('Back');
  await stop('More', 'plan menu');
  await dialog('Rename', 'rename');
  await user.tap('More');
  await stop('Preview sheets', 'sheets');
  await user.tap('Back');
  await user.tap('More');
  await stop('Edit setup and targets', 'setup targets');
  await first(/^Car /);
  await look('target');
  await closeDialog();
  await first(/^Track /);
  await stop('Blocks', 'blocks', 'radio');
  await user.tap(/^Done with /);
  await user.tap('Cars', 'radio');
  await first(/^Track /);
  await user.tap('Depart');
  await first(/^Track /);
  await user.tap('Arrive');
  await stop(/ that left /, 'arrive', 'checkbox');
  await closeDialog();
  for (let changes = 0; changes < 2; changes++) await user.tap('Undo last change');
  await stop('Options', 'setup options', 'radio');
  await user.tap('Back');
  await user.tap('More');
  await tap(page.getByRole('dialog').getByRole('button', { name: 'Run' }));
  await look('run start');
  await stop('Done, next', 'run step');
}
