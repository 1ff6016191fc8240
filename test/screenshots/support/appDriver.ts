import type { Locator, Page } from '@playwright/test';

import type { SimulatedDisplay } from '../../../dev/mock-relay/display/simulatedDisplay';
import type { MockRelay } from '../../../dev/mock-relay/startMockRelay';
import { TEST_DEVICE_IDS } from '../../../dev/mock-relay/testDevices';
import type { PhoneSettings } from '../../../dev/preview/previewControls';
import { openApp } from '../../browser/support/appActions';
import { seedStorage, type StoredData } from './seedStorage';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export interface LaunchOptions extends StoredData {
  settings?: Partial<PhoneSettings>;
}

export interface AppDriver {
  /** The first paired display, whose Home opens at launch. */
  display: SimulatedDisplay;
  launch(options?: LaunchOptions): Promise<void>;
  find(name: Name, role?: Role): Locator;
  /** Presses each button in order. */
  press(...names: Name[]): Promise<void>;
  select(role: Role, name: Name): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** Waits for the slide-in, during which Playwright would scroll the sheet's container. */
  openSheet(buttonName: Name): Promise<void>;
  closeSheet(): Promise<void>;
  /** Drags the centre of `target` by `offset` points. */
  drag(target: Locator, offset: { x: number; y: number }): Promise<void>;
  scrollToEnd(): Promise<void>;
  waitForText(text: Name): Promise<void>;
  waitForAnimations(): Promise<void>;
}

/** Reanimated runs outside the Web Animations API, so the page cannot report when it is idle. */
const LONGEST_ANIMATION_MS = 700;

export function createAppDriver(page: Page, relay: MockRelay): AppDriver {
  function find(name: Name, role: Role = 'button'): Locator {
    return page.getByRole(role, { name, exact: true }).first();
  }

  function waitForAnimations(): Promise<void> {
    return page.waitForTimeout(LONGEST_ANIMATION_MS);
  }

  return {
    display: relay.getDisplay(TEST_DEVICE_IDS.normal),
    async launch({ settings, ...storedData } = {}) {
      await seedStorage(page, relay, storedData);
      await openApp(page, relay.url, { notifications: 'granted', ...settings });
    },
    find,
    async press(...names) {
      for (const name of names) {
        await find(name).click();
      }
    },
    select: (role, name) => find(name, role).click(),
    type: (label, text) => find(label, 'textbox').or(find(label, 'searchbox')).fill(text),
    async openSheet(buttonName) {
      await find(buttonName).click();
      await waitForAnimations();
    },
    closeSheet: () => find('Close').click({ position: { x: 10, y: 10 } }),
    async drag(target, offset) {
      await target.hover();
      const { x, y, width, height } = (await target.boundingBox())!;
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 10 });
      await page.mouse.up();
    },
    scrollToEnd: () =>
      page.evaluate(() =>
        [...document.querySelectorAll('div')]
          .filter(element => getComputedStyle(element).overflowY === 'auto')
          .forEach(element => (element.scrollTop = element.scrollHeight)),
      ),
    waitForText: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
    waitForAnimations,
  };
}
