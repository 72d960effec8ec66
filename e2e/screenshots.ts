import { ALL_STATES, VIEWPORTS } from './states/allStates';
import { test } from './support/AppDriver';

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(sizeName, () => {
    test.use({ viewport });

    for (const [stateName, openState] of Object.entries(ALL_STATES)) {
      test(stateName, async ({ app, page }) => {
        await openState(app);
        await page.screenshot({ path: `screenshots/${sizeName}/${stateName}.png` });
      });
    }
  });
}
