import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../actions';
import { addImage, waitForEditor } from '../editor';
import { createPng } from '../images/createImages';
import { renderApp, type AppHarness } from '../renderApp';
import { HOME_STUDY_ID, OFFICE_ID, type Tour, type TourStep } from './tours';

async function runStep(app: AppHarness, step: TourStep): Promise<void> {
  switch (step.type) {
    case 'press':
      return pressControl(step.role, step.name);
    case 'fill':
      return typeText(step.label, step.text);
    case 'closeSheet':
      return pressButton('Close');
    case 'addImage':
      return addImage(app, createPng({ width: 80, height: 60, color: '#FF0000' }));
    case 'setFaults':
      return app.relay.setFaults(step.faults);
    case 'disconnectDisplay':
      return app.relay.getDisplay(OFFICE_ID).setOnline(false);
    case 'inspect':
      await screen.findAllByText(step.text);
  }
}

/** Launches the app and calls `inspectView` on each view of the tour. */
export async function runTour(tour: Tour, inspectView: (viewName: string) => void): Promise<void> {
  const pairedDeviceIds = tour.isFreshInstall ? [] : [OFFICE_ID, HOME_STUDY_ID];
  const app = await renderApp({ pairedDeviceIds });
  for (const step of tour.steps) {
    await runStep(app, step);
    await app.settle();
    // The canvas renders its elements only once it has a layout.
    if (screen.queryByTestId('editor-stage')) {
      await waitForEditor();
    }
    if (step.type === 'inspect') {
      inspectView(step.viewName);
    }
  }
}
