import { FLOWS } from '../support/flows';
import { renderApp } from '../support/jest/app';
import { user } from '../support/jest/user';

for (const { title, run } of FLOWS) {
  test(title, async () => {
    await renderApp();
    await run(user);
  });
}
