import { expect, type Locator } from '@playwright/test';

const REST_DURATION_MS = 200;
const STEP_COUNT = 8;
const STEP_DISTANCE_PX = 18;

/** Drags a finger leftward across `row`, and waits until the row has moved. */
export async function swipeLeft(row: Locator) {
  const box = await row.boundingBox();
  const session = await row.page().context().newCDPSession(row.page());
  const y = box.y + box.height / 2;

  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex += 1) {
    const touchPoints = [{ x: box.x + box.width - 20 - stepIndex * STEP_DISTANCE_PX, y }];
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  // A release in motion is a fling, after which Chromium suppresses the next tap.
  await row.page().waitForTimeout(REST_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await row.boundingBox())?.x).toBeLessThan(box.x - 90);
}
