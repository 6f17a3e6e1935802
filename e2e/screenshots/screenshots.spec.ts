import path from 'node:path';

import { screenStates, visitScreenState } from '../support/screenStates';
import { test } from '../support/test';

const outputDirectory = path.join(__dirname, '../../dist/screenshots');

for (const name of Object.keys(screenStates)) {
  test(name, async ({ page }, { project }) => {
    await visitScreenState(page, name);
    await page.screenshot({ path: path.join(outputDirectory, project.name, `${name}.png`) });
  });
}
