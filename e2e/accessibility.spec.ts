import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { visitEveryScreen } from './support/tour';

test('axe finds no serious violation on any screen', async ({ page, devUrl }) => {
  test.slow();
  await visitEveryScreen(page, devUrl, async (screenName) => {
    // Legacy mode skips the extra page that cross-origin frames would need.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect.soft(seriousViolations, String(screenName)).toEqual([]);
  });
});
