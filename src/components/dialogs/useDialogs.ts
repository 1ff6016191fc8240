import { createContext } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { ButtonVariant } from '../buttonVariants';
import type { DialogContent } from '../Dialog';

export interface ConfirmOptions extends DialogContent {
  confirmLabel: string;
  cancelLabel?: string;
}

export interface ChooseOptions<Value> extends DialogContent {
  choices: ReadonlyArray<{ value: Value; label: string; variant?: ButtonVariant }>;
  cancelLabel?: string;
}

export interface PromptOptions extends DialogContent {
  label: string;
  initialValue?: string;

  maxLength?: number;

  /** Returns an error message for the trimmed text, or null when it is valid. */
  validate?: (text: string) => string | null;
}

export interface Dialogs {
  /** Resolves to false when cancelled. The red tone marks the action as destructive. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Resolves to null when cancelled. */
  choose<const Value>(options: ChooseOptions<Value>): Promise<Value | null>;
  /** Resolves to the trimmed text, or to null when cancelled. */
  promptText(options: PromptOptions): Promise<string | null>;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext, 'UiProvider');
}
