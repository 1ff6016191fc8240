import { useState } from 'react';

import { parseHexColor } from '../../domain/color';

interface HexInput {
  text: string;
  isInvalid: boolean;
  changeText: (text: string) => void;
  finishEditing: () => void;
  discardDraft: () => void;
}

interface Draft {
  text: string;
  status: 'editing' | 'applied' | 'invalid';
}

/** The state of a hex field that shows `hex`, except while the user has typed something else. */
export function useHexInput(hex: string, onApply: (hex: string) => void): HexInput {
  const [draft, setDraft] = useState<Draft | null>(null);
  const text = draft?.text ?? hex;

  function changeText(nextText: string): void {
    // Deleting from a six-digit colour passes through three digits, which is not a choice.
    const parsedHex = text.startsWith(nextText) ? null : parseHexColor(nextText);
    setDraft({ text: nextText, status: parsedHex === null ? 'editing' : 'applied' });
    if (parsedHex !== null) {
      onApply(parsedHex);
    }
  }

  function finishEditing(): void {
    const parsedHex = parseHexColor(text);
    if (parsedHex !== null && draft?.status === 'editing') {
      onApply(parsedHex);
    }
    const isInvalid = parsedHex === null && text.trim() !== '';
    setDraft(isInvalid ? { text, status: 'invalid' } : null);
  }

  return {
    text,
    isInvalid: draft?.status === 'invalid',
    changeText,
    finishEditing,
    discardDraft: () => setDraft(null),
  };
}
