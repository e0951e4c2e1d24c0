import { expect, test } from '@playwright/test';

import { FLOWS } from '../flows';
import { openApp } from './browserUser';

for (const [group, flows] of Object.entries(FLOWS)) {
  test.describe(group, () => {
    for (const { name, run, ...start } of flows) {
      test(name, async ({ page }) => {
        const errors = [];
        page.on('pageerror', (error) => errors.push(error));
        await run(await openApp(page, start), expect);
        expect(errors).toEqual([]);
      });
    }
  });
}
