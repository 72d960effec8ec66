import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';
import { buildPersistedData, MINUTE_MS, NOW_MS } from '../../test/builders';
import { createFakeStorage, seedStorage } from '../../test/fakes/fakeStorage';

/** Longer than the double-tap interval. */
const TIME_PER_TAP_MS = 1000;

/** The message of an error that a test throws on purpose. */
export const INJECTED_ERROR_MESSAGE = 'Injected render error';

interface LaunchOptions {
  /** Overrides of `buildPersistedData`. Without it the app starts as a fresh install. */
  data?: object;
  /** Raw stored text by key, written after `data`. */
  items?: Record<string, string>;
  /** Parameters of the preview, such as `sample=three-months`. */
  query?: string;
}

/** Operates the preview as an owner would. Time starts at `NOW_MS` and moves only when told to. */
export class AppDriver {
  private nowMs = NOW_MS;

  constructor(readonly page: Page) {}

  async launchApp({ data, items, query = '' }: LaunchOptions = {}) {
    await this.page.clock.setFixedTime(this.nowMs);
    const storage = createFakeStorage();
    if (data) await seedStorage(storage, buildPersistedData(data));
    await this.writeItems({ ...storage.items, ...items });
    await this.page.goto(`/?production&${query}`);
    await this.page.getByRole('button').last().waitFor();
  }

  private async writeItems(items: Record<string, string>) {
    if (Object.keys(items).length === 0) return;
    await this.page.route(
      '/blank',
      (route) =>
        route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
      { times: 1 },
    );
    await this.page.goto('/blank');
    await this.page.evaluate(async (entries) => {
      const request = indexedDB.open('dropwise');
      request.onupgradeneeded = () => {
        const store = request.result.createObjectStore('items');
        entries.forEach(([key, value]) => store.put(value, key));
      };
      await new Promise((resolve) => (request.onsuccess = resolve));
      request.result.close();
    }, Object.entries(items));
  }

  /** Reloads the page once the stored data has stopped changing. */
  async restartApp() {
    await this.page.evaluate(async () => {
      const awaitResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await awaitResult(indexedDB.open('dropwise'));
      let previousText;
      let currentText;
      do {
        previousText = currentText;
        await new Promise((resolve) => setTimeout(resolve, 100));
        currentText = String(
          await awaitResult(database.transaction('items').objectStore('items').getAll()),
        );
      } while (currentText !== previousText);
    });
    await this.page.reload();
  }

  async advanceTime(durationMs: number) {
    this.nowMs += durationMs;
    await this.page.clock.setFixedTime(this.nowMs);
  }

  async finishTimer() {
    await this.advanceTime(45 * MINUTE_MS);
    await this.expectText('0:00');
  }

  async tapLocator(locator: Locator) {
    await this.advanceTime(TIME_PER_TAP_MS);
    await locator.click();
  }

  /** Taps the first enabled control with this name; inside the open sheet, if there is one. */
  async tapControl(
    name: string | RegExp,
    role: 'button' | 'radio' | 'checkbox' | 'tab' = 'button',
  ) {
    const sheet = this.page.locator('[aria-modal]');
    const scope = (await sheet.count()) > 0 ? sheet : this.page;
    await this.tapLocator(scope.getByRole(role, { name, exact: true, disabled: false }).first());
  }

  async tapButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.tapControl(name);
  }

  /** Taps the + key of a field `tapCount` times, or its − key for a negative count. */
  async stepValue(fieldName: string, tapCount: number) {
    if (tapCount === 0) return;
    const name = `${tapCount > 0 ? 'Increase' : 'Decrease'} ${fieldName}`;
    await this.page.getByRole('button', { name }).click({ clickCount: Math.abs(tapCount) });
  }

  /** Completes wizard steps, given as tap counts by field name. */
  async enterSteps(tapCounts: Record<string, number>) {
    for (const [fieldName, tapCount] of Object.entries(tapCounts)) {
      await this.page.getByRole('button', { name: `Increase ${fieldName}` }).waitFor();
      await this.stepValue(fieldName, tapCount);
      await this.tapControl('Next');
    }
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  async expectText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }
}

/** Provides `app`, and fails a test on any console error or request that leaves the preview server. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on(
      'request',
      (request) =>
        new URL(request.url()).origin !== baseURL && problems.push(`Request to ${request.url()}`),
    );
    await runTest(new AppDriver(page));
    expect(problems.filter((problem) => !problem.includes(INJECTED_ERROR_MESSAGE))).toEqual([]);
  },
});
