import {
  applyAllDoses,
  buildDraft,
  buildSettings,
  buildTest,
  buildTimestamp,
  HOUR_MS,
} from '../../test/builders';
import { UNBALANCED } from '../../test/scenarios';
import type { AppDriver } from '../support/AppDriver';

export type StateOpener = (app: AppDriver) => Promise<unknown>;
type Action = string | RegExp | StateOpener;

export const STATUS_CARD = /^(Tested|Checked) /;

export const TREATED_TEST = applyAllDoses(
  buildTest({ values: UNBALANCED, createdAt: buildTimestamp(-HOUR_MS) }),
);

/** Returns an opener that launches with `options`, then taps each named button or runs each action. */
export function createStateOpener(
  options: Parameters<AppDriver['launchApp']>[0],
  ...actions: Action[]
): StateOpener {
  return async (app) => {
    await app.launchApp(options);
    for (const action of actions) {
      await (typeof action === 'function' ? action(app) : app.tapControl(action));
    }
  };
}

/** The current settings are those of the newest record. */
export function openHistory(records, ...actions: Action[]) {
  return createStateOpener(
    { data: { records, settings: records[0]?.settingsSnapshot ?? buildSettings() } },
    ...actions,
  );
}

export function openSample(...actions: Action[]) {
  return createStateOpener({ query: 'sample=three-months' }, ...actions);
}

export function openWizard(draftOptions, ...actions: Action[]) {
  return createStateOpener(
    { data: { draft: buildDraft(draftOptions) } },
    /Resume test/,
    ...actions,
  );
}

export function openResults(testOptions, ...actions: Action[]) {
  return openHistory([buildTest(testOptions)], STATUS_CARD, ...actions);
}

export function openPlan(testOptions, ...actions: Action[]) {
  return openResults(testOptions, 'See dose plan', ...actions);
}

export function chooseOption(
  name: string | RegExp,
  role: 'radio' | 'checkbox' | 'tab' = 'radio',
): StateOpener {
  return (app) => app.tapControl(name, role);
}

export function advanceTimeAndExpectText(
  durationMs: number,
  expectedText: string | RegExp,
): StateOpener {
  return async (app) => {
    await app.advanceTime(durationMs);
    await app.expectText(expectedText);
  };
}

export function scrollToText(text: string | RegExp): StateOpener {
  return (app) =>
    app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export function failStorageMethod(methodName: 'put' | 'delete'): StateOpener {
  return (app) =>
    app.page.evaluate((name) => {
      IDBObjectStore.prototype[name] = () => {
        throw new Error(`IDBObjectStore.${name} failed`);
      };
    }, methodName);
}
