import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useContext,
  useEffect,
  useState,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes } from '../theme/metrics';
import { fonts, MAX_FONT_SCALE, typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { OverlayKindContext } from './overlay/overlayStore';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
}

/** The library types its ref as gesture-handler's wrapper, but it forwards the native input. */
const SheetTextInput = BottomSheetTextInput as ComponentType<BaseInputProps>;

/** An unframed text input. Inside a sheet it is the input that moves the sheet above the keyboard. */
export function BaseInput({
  value,
  onChangeText,
  style,
  ...inputProps
}: BaseInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const overlayKind = useContext(OverlayKindContext);
  const Input = overlayKind === 'sheet' ? SheetTextInput : TextInput;

  // An overlay receives props one commit late. Rendering the stale `value` in that commit would
  // rewrite the native text and move the cursor, so the typed text stands in for it.
  const [typedText, setTypedText] = useState<string | null>(null);
  // The effect can run after the next keystroke, whose text it must not clear.
  useEffect(() => setTypedText(current => (current === typedText ? null : current)), [typedText]);

  function handleChangeText(text: string): void {
    if (overlayKind !== null) {
      setTypedText(text);
    }
    onChangeText(text);
  }

  return (
    <Input
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...inputProps}
      value={typedText ?? value}
      onChangeText={handleChangeText}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No lineHeight: on iOS it shifts single-line input text off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // InputFrame shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
