import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../../../../test/support/actions';
import { adjustValue, getAdjustable } from '../../../../test/support/adjustables';
import { renderComponent } from '../../../../test/support/renderComponent';
import { ColorPickerSheet } from '../ColorPickerSheet';

/** Integer HSV cannot represent this colour. */
const INEXACT_HEX = '#7C6CFE';

function openPicker(color: string): jest.Mock {
  const onSelect = jest.fn();
  renderComponent(
    <ColorPickerSheet isOpen title="Text" color={color} onSelect={onSelect} onClose={jest.fn()} />,
  );
  return onSelect;
}

function getHexField() {
  return screen.getByLabelText('Hex colour');
}

describe('ColorPickerSheet', () => {
  it('returns an untouched colour unchanged', async () => {
    const onSelect = openPicker(INEXACT_HEX);

    await pressButton('Done');

    expect(onSelect).toHaveBeenCalledWith(INEXACT_HEX);
  });

  it.each([
    ['0f0', '#00FF00'],
    [' #00ff00 ', '#00FF00'],
    ['7c6cfe', INEXACT_HEX],
  ])('returns typed "%s" as %s', async (text, expected) => {
    const onSelect = openPicker('#FF0000');

    await typeText('Hex colour', text);
    await pressButton('Done');

    expect(onSelect).toHaveBeenCalledWith(expected);
  });

  it('shows exactly the typed colour after editing', async () => {
    openPicker('#FF0000');

    await typeText('Hex colour', '7c6cfe');
    fireEvent(getHexField(), 'submitEditing');

    expect(getHexField()).toHaveDisplayValue(INEXACT_HEX);
  });

  it('does not apply the three digits that remain while deleting', async () => {
    openPicker('#00FF00');

    await typeText('Hex colour', '#00F');

    expect(getAdjustable('Hue')).toHaveAccessibilityValue({ now: 120 });
  });

  it('explains text that is not a colour', async () => {
    openPicker('#FF0000');

    await typeText('Hex colour', 'green');
    fireEvent(getHexField(), 'submitEditing');

    expect(screen.getByRole('alert')).toHaveTextContent(/3 or 6 hex digits/);
  });

  it('replaces unfinished text when a preset is chosen', async () => {
    openPicker('#FF0000');
    await typeText('Hex colour', '#12');

    fireEvent.press(screen.getByRole('radio', { name: 'Green' }));

    expect(getHexField()).toHaveDisplayValue('#00FF00');
  });

  it.each(['Saturation', 'Value'])('keeps the hue when %s passes through 0', name => {
    openPicker('#00FF00');

    adjustValue(name, -10);
    adjustValue(name, 10);

    expect(getHexField()).toHaveDisplayValue('#00FF00');
  });

  it('keeps the hue when a grey is typed', async () => {
    openPicker('#00FF00');

    await typeText('Hex colour', '#888888');

    expect(getAdjustable('Hue')).toHaveAccessibilityValue({ now: 120 });
  });

  it('wraps the hue below 0', () => {
    openPicker('#FF0000');

    adjustValue('Hue', -1);

    expect(getAdjustable('Hue')).toHaveAccessibilityValue({ now: 350 });
  });
});
