import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { Field } from '../../../components/Field';
import { MAX_TEXT_LENGTH, type TextElement } from '../../../domain/designs/design';
import { countCharacters } from '../../../domain/text';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { sizes } from '../../../theme/metrics';
import { MAX_FONT_SCALE, typography } from '../../../theme/typography';
import { panelStyles } from './panelStyles';

interface TextFieldProps {
  session: EditorSession;
  element: TextElement;
  /** Lets the field grow with its text. */
  isExpanded: boolean;
}

/** Inside the frame's border. */
const INPUT_HEIGHT = sizes.input - 2;
const EXPANDED_INPUT_HEIGHT = 84;
const AVERAGE_CHARACTER_WIDTH = typography.body.fontSize / 2;
/** The counter appears only as the text nears its limit. */
const COUNTER_THRESHOLD = MAX_TEXT_LENGTH * 0.8;

export function TextField({ session, element, isExpanded }: TextFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const inputRef = useRef<TextInput>(null);
  const focusRequestCount = useStore(session.store, state => state.focusRequestCount);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [inputWidth, setInputWidth] = useState(Infinity);
  const { id: elementId, text } = element;

  // Android's back button hides the keyboard but keeps the focus, and `focus` would then do nothing.
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
      return () => subscription.remove();
    }
  }, []);

  useEffect(() => {
    if (focusRequestCount > 0) {
      inputRef.current?.focus();
    }
  }, [focusRequestCount]);

  // A multi-line input aligns its text to the top on iOS, so padding centres the first two lines.
  const estimatedWidth = text.length * AVERAGE_CHARACTER_WIDTH * fontScale;
  const lineCount = text.includes('\n') || estimatedWidth > inputWidth ? 2 : 1;
  const textHeight = typography.body.lineHeight * fontScale * lineCount;
  const padding = Math.max((INPUT_HEIGHT - textHeight) / 2, 3);

  return (
    <Field
      ref={inputRef}
      label={t('text.label')}
      isLabelHidden
      placeholder={t('text.placeholder')}
      value={text}
      multiline
      onLayout={event => setInputWidth(event.nativeEvent.layout.width)}
      maxLength={MAX_TEXT_LENGTH}
      isCounterHidden={countCharacters(text) < COUNTER_THRESHOLD}
      selectTextOnFocus={text === t('text.initial')}
      onChangeText={value =>
        session.dispatch({ type: 'editText', elementId, changes: { text: value } })
      }
      onBlur={() => session.dispatch({ type: 'endEditGroup' })}
      containerStyle={panelStyles.fill}
      style={[
        styles.input,
        isExpanded && styles.expanded,
        { paddingTop: padding, paddingBottom: padding },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: INPUT_HEIGHT, maxHeight: INPUT_HEIGHT },
  expanded: { maxHeight: EXPANDED_INPUT_HEIGHT },
});
