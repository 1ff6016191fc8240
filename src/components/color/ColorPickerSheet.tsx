import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertHexToHsv } from '../../domain/color';
import { sizes } from '../../theme/metrics';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { ColorDot } from './ColorDot';
import { ColorPicker } from './ColorPicker';

interface ColorFormProps {
  /** `#RRGGBB`; read when the sheet opens. */
  color: string;
  onSelect: (hex: string) => void;
  onClose: () => void;
}

interface ColorPickerSheetProps extends ColorFormProps {
  isOpen: boolean;
  title: string;
}

/** Done calls `onSelect`, then `onClose`. Closing the sheet any other way selects nothing. */
export function ColorPickerSheet({
  isOpen,
  title,
  ...formProps
}: ColorPickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={formProps.onClose} isContentDraggable={false}>
      <ColorForm {...formProps} />
    </Sheet>
  );
}

function ColorForm({ color, onSelect, onClose }: ColorFormProps): ReactElement {
  const { t } = useTranslation();
  const [picked, setPicked] = useState({ hsv: convertHexToHsv(color), hex: color.toUpperCase() });

  function selectColor(): void {
    onSelect(picked.hex);
    onClose();
  }

  return (
    <>
      <ColorPicker
        value={picked.hsv}
        initialHex={picked.hex}
        onChange={(hsv, hex) => setPicked({ hsv, hex })}
        preview={<ColorDot color={picked.hex} size={sizes.input} />}
      />
      <Button label={t('done')} onPress={selectColor} />
    </>
  );
}
