import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

type Name = string | RegExp;

export function getButton(name: Name): ReactTestInstance {
  return screen.getByRole('button', { name });
}

export function findButton(name: Name): Promise<ReactTestInstance> {
  return screen.findByRole('button', { name });
}

/** Waits for the control, presses it, and flushes the promises that its handler starts. */
export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: Name,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export async function runAccessibilityAction(buttonName: Name, actionName: string): Promise<void> {
  const button = await findButton(buttonName);
  await act(async () => fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export async function typeText(label: Name, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
