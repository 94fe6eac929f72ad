import { ACCEPTANCE_CHECKS } from '../support/acceptance';
import { renderApp } from '../support/jest/app';
import { user } from '../support/jest/user';

for (const { title, run } of ACCEPTANCE_CHECKS) {
  test(title, async () => {
    await renderApp();
    await run(user);
  });
}
