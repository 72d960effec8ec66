import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { ALL_STATES, VIEWPORTS } from './states/allStates';
import { test } from './support/AppDriver';
import { findLayoutProblems } from './support/findLayoutProblems';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'role-img-alt',
  'label',
  'nested-interactive',
];

for (const [stateName, openState] of Object.entries(ALL_STATES)) {
  test(`${stateName} has no layout or accessibility fault`, async ({ app, page }) => {
    await page.setViewportSize(VIEWPORTS.tablet);
    await openState(app);

    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withRules(AXE_RULES)
      .analyze();
    expect(
      violations.flatMap(({ nodes }) =>
        nodes.map((node) => `${node.html}: ${node.failureSummary}`),
      ),
    ).toEqual([]);

    for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await expect
        .poll(() => page.evaluate(findLayoutProblems), { message: sizeName, timeout: 3000 })
        .toEqual([]);
    }
  });
}
