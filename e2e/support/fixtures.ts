import { test as baseTest, expect } from '@playwright/test';
import { serveBuild } from '../../scripts/browser';

function createBuildFixture(directory) {
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async function provideUrl({}, use) {
    const build = await serveBuild(directory);
    await use(build.url);
    build.close();
  }
  return [provideUrl, { scope: 'worker' }];
}

export async function openApp(page, url) {
  await page.goto(url);
  await pressButton(page, 'Accept');
  await expect(page.getByText('No records yet')).toBeVisible();
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Screens below the current one stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

/** Saves a SampleItem (dev/sampleItems.ts) and returns its ID. Needs the dev build. */
export function seedItem(page, sample) {
  return page.evaluate(async (sample) => {
    const { services, createSampleDraft } = globalThis.devControls;
    return (await services.items.createItem(createSampleDraft(sample))).id;
  }, sample);
}

/** Opens Details from the Library. */
export async function openItem(page, name) {
  await page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export const test = baseTest.extend({
  /** The dev entry with its offline stand-ins, from `npm run build:dev-web`. */
  devUrl: createBuildFixture('dev/dist'),
  /** The real web entry, from `npm run build:web`. */
  productionUrl: createBuildFixture('dist'),

  /** Fails the test on any uncaught exception or console error other than a failed request. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      const isFailedRequest = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isFailedRequest) errors.push(message.text());
    });
    await use(page);
    expect(errors).toEqual([]);
  },

  /** The page on the dev build's empty Library, cached so that the test may go offline. */
  app: async ({ page, devUrl }, use) => {
    await openApp(page, devUrl);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await use(page);
  },
});

export { expect };
