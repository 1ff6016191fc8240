import Bold from 'lucide-react-native/icons/bold';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import type { TextElement } from '../../../domain/designs/design';
import type { TextChanges } from '../../../domain/editor/editorReducer';
import { TEXT_COLOR_NAMES } from '../../../domain/editor/presetColors';
import { ColorRow } from './ColorRow';

interface TextStyleRowProps extends Pick<TextElement, 'color' | 'fontWeight'> {
  onChange: (changes: TextChanges) => void;
}

function TextStyleRowView({ color, fontWeight, onChange }: TextStyleRowProps): ReactElement {
  const { t } = useTranslation('editor');
  const isHeavy = fontWeight === 'heavy';

  return (
    <ColorRow
      title={t('text.colorTitle')}
      colorNames={TEXT_COLOR_NAMES}
      color={color}
      onChange={newColor => onChange({ color: newColor })}
      trailing={
        <IconButton
          role="switch"
          aria-checked={isHeavy}
          variant={isHeavy ? 'primary' : 'secondary'}
          icon={Bold}
          label={t('text.heavy')}
          onPress={() => onChange({ fontWeight: isHeavy ? 'regular' : 'heavy' })}
        />
      }
    />
  );
}

/** Memoised, so that a keystroke does not render the swatches again. */
export const TextStyleRow = memo(TextStyleRowView);
