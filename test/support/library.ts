import { screen } from '@testing-library/react-native';
import { pressButton } from './actions';
import { createColorScene, storeDesign } from './designs';
import { renderApp, type AppHarness } from './renderApp';

export const BACKGROUND_COLOR = '#0000FF';
export function getListedNames(): string[] {
  const pattern = /^More actions for /;
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel.replace(pattern, ''));
}

/** The library lists `names` in the given order. */
export async function openLibrary(
  names: string[],
  pairedDeviceIds?: string[],
): Promise<AppHarness> {
  const app = await renderApp({
    pairedDeviceIds,
    async prepare({ dependencies }) {
      for (const name of [...names].reverse()) {
        dependencies.clock.advance(1);
        await storeDesign(dependencies, name, createColorScene(BACKGROUND_COLOR));
      }
    },
  });
  await pressButton(/^Editor/);
  return app;
}

export async function chooseAction(designName: string, action: string): Promise<void> {
  await pressButton(`More actions for ${designName}`);
  await pressButton(action);
}

export async function deleteDesign(designName: string): Promise<void> {
  await chooseAction(designName, 'Delete');
  await pressButton('Delete');
}

export async function saveAndLeaveEditor(): Promise<void> {
  await pressButton('Save');
  await pressButton('Back');
}
