import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { pressButton, typeText } from '../../../test/support/actions';
import { adjustValue, getAdjustable, startSliderDrag } from '../../../test/support/adjustables';
import { renderComponent } from '../../../test/support/renderComponent';
import { Button } from '../Button';
import { Field } from '../Field';
import { InlineStatus } from '../InlineStatus';
import { Pagination } from '../Pagination';
import { SearchField } from '../SearchField';
import { SegmentedControl } from '../SegmentedControl';
import { Slider } from '../Slider';
import { Stepper } from '../Stepper';
import { SwitchRow } from '../SwitchRow';

const onChange = jest.fn();

beforeEach(() => jest.clearAllMocks());

describe('Button', () => {
  it('ignores presses while busy', async () => {
    renderComponent(<Button label="Save" isBusy onPress={onChange} />);

    await pressButton('Save');

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('Field', () => {
  it('limits text by characters without splitting an emoji', async () => {
    renderComponent(<Field label="Name" value="" maxLength={2} onChangeText={onChange} />);

    await typeText('Name', 'a👩‍👩‍👧b');

    expect(onChange).toHaveBeenCalledWith('a👩‍👩‍👧');
  });

  it('counts an emoji as one character', () => {
    renderComponent(<Field label="Name" value="a👩‍👩‍👧" maxLength={30} onChangeText={onChange} />);

    expect(screen.getByText('2/30')).toBeOnTheScreen();
  });

  it('announces its error', () => {
    renderComponent(<Field label="Name" value="" error="Enter a name." onChangeText={onChange} />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
  });
});

describe('SearchField', () => {
  it('clears the query', async () => {
    renderComponent(<SearchField label="Search" value="comet" onChangeText={onChange} />);

    await pressButton('Clear search');

    expect(onChange).toHaveBeenCalledWith('');
  });
});

describe('Slider', () => {
  it('shows the dragged value instead of a value that arrives during the drag', async () => {
    renderComponent(<Slider label="Brightness" value={70} onChange={onChange} />);
    await startSliderDrag('Brightness').moveTo(20);

    screen.rerender(<Slider label="Brightness" value={90} onChange={onChange} />);

    expect(screen.getByText('20%')).toBeOnTheScreen();
  });

  it('gives one haptic tick per five points', async () => {
    const { haptics } = renderComponent(
      <Slider label="Brightness" value={0} onChange={onChange} />,
    );
    const drag = startSliderDrag('Brightness');

    for (let value = 1; value <= 10; value += 1) {
      await drag.moveTo(value);
    }

    expect(haptics.triggerSelection).toHaveBeenCalledTimes(2);
  });

  it('ends a drag when it becomes disabled', async () => {
    const props = { label: 'Brightness', value: 70, onChange, onDragEnd: jest.fn() };
    renderComponent(<Slider {...props} />);
    await startSliderDrag('Brightness').moveTo(20);

    screen.rerender(<Slider {...props} isDisabled />);

    expect(props.onDragEnd).toHaveBeenCalledWith(20);
  });

  it('stops a screen reader step at the maximum', () => {
    renderComponent(<Slider label="Brightness" value={98} onChange={onChange} />);

    adjustValue('Brightness', 1);

    expect(onChange).toHaveBeenCalledWith(100);
  });

  it('ignores a screen reader step while disabled', () => {
    renderComponent(<Slider label="Brightness" value={50} isDisabled onChange={onChange} />);

    adjustValue('Brightness', 1);

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('Stepper', () => {
  function SizeStepper() {
    const [value, setValue] = useState(8);
    return <Stepper label="Size" value={value} min={8} max={12} onChange={setValue} />;
  }

  it('disables the button that would leave the range', () => {
    renderComponent(<SizeStepper />);

    expect(screen.getByRole('button', { name: 'Decrease Size' })).toBeDisabled();
  });

  it('repeats while held, until it is released', () => {
    const { clock } = renderComponent(<SizeStepper />);
    const button = screen.getByRole('button', { name: 'Increase Size' });

    fireEvent(button, 'longPress');
    act(() => clock.advance(100));
    act(() => clock.advance(100));
    fireEvent(button, 'pressOut');
    act(() => clock.advance(100));

    expect(getAdjustable('Size')).toHaveAccessibilityValue({ now: 10 });
  });
});

describe('SwitchRow', () => {
  it('toggles its value', () => {
    renderComponent(<SwitchRow title="24-hour" value onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', { name: '24-hour', checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('SegmentedControl', () => {
  it('marks only the current tab as selected', () => {
    const options = ['Colour', 'Patterns'].map(label => ({ value: label, label }));
    renderComponent(<SegmentedControl options={options} value="Patterns" onChange={onChange} />);

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Patterns');
  });
});

describe('Pagination', () => {
  it('disables Next page on the last page', () => {
    renderComponent(<Pagination pageIndex={1} pageCount={2} onChange={onChange} />);

    expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
  });
});

describe('InlineStatus', () => {
  it('does not announce a pending status', () => {
    renderComponent(<InlineStatus status="pending" message="Sending…" />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('announces an error', () => {
    renderComponent(<InlineStatus status="error" message="No reply" onRetry={onChange} />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('No reply');
  });
});
