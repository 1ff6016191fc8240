import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { startSliderDrag } from '../support/adjustables';
import { renderApp } from '../support/renderApp';

function getLedsTileLabel(): string {
  return screen.getByText(/^Solid · \d+%$/, { includeHiddenElements: true }).props.children;
}

beforeEach(async () => {
  await renderApp();
  await pressButton(/^LEDs/);
});

test('Home does not re-render while a slider above it is dragged', async () => {
  await startSliderDrag('Brightness').moveTo(20);

  expect(getLedsTileLabel()).toBe('Solid · 70%');
});

test('Home shows the new value as soon as the drag ends', async () => {
  const drag = startSliderDrag('Brightness');
  await drag.moveTo(20);
  await drag.release();

  expect(getLedsTileLabel()).toBe('Solid · 20%');
});
