import type { Page } from '@playwright/test';

import type { MockRelay } from '../../../dev/mock-relay/startMockRelay';
import { HOME_STUDY_ID, OFFICE_ID, type Tour } from '../../support/accessibility/tours';
import { createPng } from '../../support/images/createImages';
import { closeSheet, getButton, pairAnotherDevice, pairDevice, pickImage } from './appActions';

const IMAGE = { name: 'red.png', bytes: createPng({ width: 80, height: 60, color: '#FF0000' }) };

/** Starts on Welcome, and calls `inspectView` on each view of the tour. */
export async function runTour(
  page: Page,
  relay: MockRelay,
  tour: Tour,
  inspectView: (viewName: string) => Promise<void>,
): Promise<void> {
  if (!tour.isFreshInstall) {
    await pairDevice(page, { deviceId: HOME_STUDY_ID, nickname: 'Home study' });
    await pairAnotherDevice(page, { deviceId: OFFICE_ID, nickname: 'Office' });
  }
  for (const step of tour.steps) {
    switch (step.type) {
      case 'press':
        await page.getByRole(step.role, { name: step.name, exact: true }).click();
        break;
      case 'closeSheet':
        await closeSheet(page);
        break;
      case 'fill':
        await page.getByLabel(step.label, { exact: true }).fill(step.text);
        break;
      case 'addImage':
        await pickImage(page, () => getButton(page, 'Add image').click(), IMAGE);
        break;
      case 'setFaults':
        relay.setFaults(step.faults);
        break;
      case 'disconnectDisplay':
        relay.getDisplay(OFFICE_ID).setOnline(false);
        break;
      case 'inspect':
        await page.getByText(step.text, { exact: true }).filter({ visible: true }).last().waitFor();
        await inspectView(step.viewName);
        break;
    }
  }
}
