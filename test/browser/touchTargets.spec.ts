import type { Page } from '@playwright/test';

import { TOURS } from '../support/accessibility/tours';
import { expect, test } from './support/fixtures';
import { runTour } from './support/runTour';

const MIN_TARGET_SIZE = 44;

/** A `slider` is only a screen reader's view of its control; fingers use what is around it. */
const CONTROL_SELECTOR = ['button', 'radio', 'switch', 'tab']
  .map(role => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join(', ');

/**
 * Uses the layout size, which no press feedback or transition in progress changes. Elements on the
 * canvas are left out, because the user sets their size.
 */
function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator('#root')
    .locator(CONTROL_SELECTOR)
    .and(page.locator(':not([aria-hidden="true"] *, [data-testid="editor-stage"] *)'))
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            control => `"${control.ariaLabel}" is ${control.offsetWidth}×${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

// The smallest supported phone is where controls get squeezed.
test.use({ viewport: { width: 320, height: 568 } });

for (const tour of TOURS) {
  test(`every control of ${tour.name} is at least 44×44`, async ({ page, relay, openApp }) => {
    test.slow();
    const smallTargets: string[] = [];
    await openApp();

    await runTour(page, relay, tour, async viewName => {
      smallTargets.push(...(await findSmallTargets(page)).map(target => `${viewName}: ${target}`));
    });

    expect(smallTargets).toEqual([]);
  });
}
