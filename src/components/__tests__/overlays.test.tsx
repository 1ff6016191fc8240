import { act, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { pressButton, typeText } from '../../../test/support/actions';
import { renderComponent } from '../../../test/support/renderComponent';
import { Button } from '../Button';
import { type Dialogs, useDialogs } from '../dialogs/useDialogs';
import { Field } from '../Field';
import { Sheet } from '../Sheet';
import { useToast } from '../toast/useToast';

const REMOVAL = { title: 'Remove Office?', confirmLabel: 'Remove' };
const onResult = jest.fn();

function AskButton({ ask }: { ask: (dialogs: Dialogs) => Promise<unknown> }) {
  const dialogs = useDialogs();
  return <Button label="Ask" onPress={() => ask(dialogs).then(onResult)} />;
}

function SheetOwner({ children }: { children?: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Countdown" onClose={() => setIsOpen(false)}>
        <Field label="Label" value={text} onChangeText={next => setText(next.toUpperCase())} />
        {children}
      </Sheet>
    </>
  );
}

async function openSheet(children?: ReactNode): Promise<void> {
  renderComponent(<SheetOwner>{children}</SheetOwner>);
  await pressButton('Open');
}

async function openDialog(ask: (dialogs: Dialogs) => Promise<unknown>): Promise<void> {
  renderComponent(<AskButton ask={ask} />);
  await pressButton('Ask');
}

beforeEach(() => onResult.mockClear());

describe('Sheet', () => {
  it('closes when the backdrop is pressed', async () => {
    await openSheet();

    await pressButton('Close');

    expect(screen.queryByText('Countdown')).toBeNull();
  });

  it('hides the screen under it from screen readers', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('shows the value that the owner derives from typed text', async () => {
    await openSheet();

    await typeText('Label', 'launch');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('LAUNCH');
  });

  it('closes only the dialog above it on Android back', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet(<AskButton ask={dialogs => dialogs.confirm(REMOVAL)} />);
    await pressButton('Ask');

    await act(async () => addListener.mock.lastCall?.[1]({} as never));
    platform.restore();

    expect(onResult).toHaveBeenCalledWith(false);
    expect(screen.getByText('Countdown')).toBeOnTheScreen();
  });
});

describe('useDialogs', () => {
  it.each([
    ['Remove', true],
    ['Cancel', false],
  ])('resolves a confirmation answered with %s to %s', async (label, expected) => {
    await openDialog(dialogs => dialogs.confirm(REMOVAL));

    await pressButton(label);

    expect(onResult).toHaveBeenCalledWith(expected);
  });

  it('cancels an open request when another one arrives', async () => {
    await openDialog(dialogs => Promise.all([dialogs.confirm(REMOVAL), dialogs.confirm(REMOVAL)]));

    await pressButton('Remove');

    expect(onResult).toHaveBeenCalledWith([false, true]);
  });

  it('resolves to the value of the chosen option', async () => {
    const choices = [
      { value: 'save', label: 'Save' },
      { value: 'discard', label: 'Discard' },
    ];
    await openDialog(dialogs => dialogs.choose({ title: 'Save changes?', choices }));

    await pressButton('Discard');

    expect(onResult).toHaveBeenCalledWith('discard');
  });

  it('resolves a prompt to the trimmed text', async () => {
    await openDialog(dialogs => dialogs.promptText({ title: 'Rename', label: 'Nickname' }));

    await typeText('Nickname', ' Studio ');
    await pressButton('Save');

    expect(onResult).toHaveBeenCalledWith('Studio');
  });

  it('keeps a prompt open while its text is invalid', async () => {
    const validate = () => 'Enter a name.';
    await openDialog(dialogs => dialogs.promptText({ title: 'Rename', label: 'Name', validate }));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
    expect(onResult).not.toHaveBeenCalled();
  });
});

describe('useToast', () => {
  function FailButton() {
    const toast = useToast();

    return <Button label="Fail" onPress={() => toast.showError('Not saved')} />;
  }

  it('shows its message as an alert', async () => {
    renderComponent(<FailButton />);
    await pressButton('Fail');

    expect(screen.getByRole('alert')).toHaveTextContent('Not saved');
  });

  it('announces its message', async () => {
    renderComponent(<FailButton />);
    await pressButton('Fail');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not saved');
  });
});
