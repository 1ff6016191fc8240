import Bold from 'lucide-react-native/icons/bold';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Stepper } from '../../../components/Stepper';
import { MAX_FONT_SIZE, MIN_FONT_SIZE, type TextElement } from '../../../domain/designs/design';
import type { TextChanges } from '../../../domain/editor/editorReducer';
import { TEXT_COLOR_NAMES } from '../../../domain/editor/presetColors';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { sizes } from '../../../theme/metrics';
import { ColorRow } from './ColorRow';
import { panelStyles } from './panelStyles';
import { TextField } from './TextField';

interface TextPanelProps {
  session: EditorSession;
  element: TextElement;
  isKeyboardVisible: boolean;
}

export function TextPanel({ session, element, isKeyboardVisible }: TextPanelProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const isHeavy = element.fontWeight === 'heavy';

  function editText(changes: TextChanges): void {
    session.dispatch({ type: 'editText', elementId: element.id, changes });
  }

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
      {!isKeyboardVisible && (
        <ColorRow
          title={t('text.colorTitle')}
          colorNames={TEXT_COLOR_NAMES}
          color={element.color}
          onChange={color => editText({ color })}
          trailing={
            <IconButton
              role="switch"
              aria-checked={isHeavy}
              variant={isHeavy ? 'primary' : 'secondary'}
              icon={Bold}
              label={t('text.heavy')}
              onPress={() => editText({ fontWeight: isHeavy ? 'regular' : 'heavy' })}
            />
          }
        />
      )}
    </>
  );
}
