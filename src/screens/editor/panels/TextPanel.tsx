import Check from 'lucide-react-native/icons/check';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Stepper } from '../../../components/Stepper';
import { MAX_FONT_SIZE, MIN_FONT_SIZE, type TextElement } from '../../../domain/designs/design';
import type { TextChanges } from '../../../domain/editor/editorReducer';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { sizes } from '../../../theme/metrics';
import { panelStyles } from './panelStyles';
import { TextField } from './TextField';
import { TextStyleRow } from './TextStyleRow';

interface TextPanelProps {
  session: EditorSession;
  element: TextElement;
  isKeyboardVisible: boolean;
}

export function TextPanel({ session, element, isKeyboardVisible }: TextPanelProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { id: elementId, color, fontWeight } = element;
  const editText = useCallback(
    (changes: TextChanges) => session.dispatch({ type: 'editText', elementId, changes }),
    [session, elementId],
  );

  return (
    <>
      <View style={panelStyles.row}>
        <TextField session={session} element={element} isExpanded={isKeyboardVisible} />
        {isKeyboardVisible ? (
          // The return key starts a new line, so the keyboard has no key that closes it.
          <IconButton
            variant="primary"
            size={sizes.input}
            icon={Check}
            label={t('common:done')}
            onPress={() => Keyboard.dismiss()}
          />
        ) : (
          <Stepper
            label={t('text.fontSize')}
            value={element.fontSize}
            min={MIN_FONT_SIZE}
            max={MAX_FONT_SIZE}
            onChange={fontSize => editText({ fontSize })}
          />
        )}
      </View>
      {/* Hidden, not unmounted: the keyboard may belong to this row's colour picker. */}
      <View style={isKeyboardVisible && panelStyles.hidden}>
        <TextStyleRow color={color} fontWeight={fontWeight} onChange={editText} />
      </View>
    </>
  );
}
