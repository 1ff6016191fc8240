import Expand from 'lucide-react-native/icons/expand';
import Shrink from 'lucide-react-native/icons/shrink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { ImageElement } from '../../../domain/designs/design';
import { getCanvasPlacement } from '../../../domain/editor/adjustments';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { BAR_TEXT_PROPS } from '../barText';
import { ElementThumbnail } from '../layers/ElementThumbnail';
import { panelStyles } from './panelStyles';

interface ImagePanelProps {
  session: EditorSession;
  element: ImageElement;
}

const MODES = [
  { mode: 'fit', icon: Shrink },
  { mode: 'fill', icon: Expand },
] as const;

export function ImagePanel({ session, element }: ImagePanelProps): ReactElement {
  const { t } = useTranslation('editor');

  return (
    <>
      <View style={panelStyles.row}>
        <ElementThumbnail element={element} />
        <View style={panelStyles.fill}>
          <AppText variant="bodyStrong" {...BAR_TEXT_PROPS}>
            {t(`element.${element.kind}`)}
          </AppText>
          <AppText variant="caption" tone="secondary" {...BAR_TEXT_PROPS}>
            {t('image.details', {
              width: Math.round(element.width * element.scale),
              height: Math.round(element.height * element.scale),
              rotation: Math.round(element.rotation),
            })}
          </AppText>
        </View>
      </View>
      <View style={panelStyles.row}>
        {MODES.map(({ mode, icon }) => (
          <Button
            key={mode}
            variant="tinted"
            isCompact
            icon={icon}
            label={t(`image.${mode}`)}
            aria-label={t(`image.${mode}Label`)}
            onPress={() =>
              session.dispatch({
                type: 'place',
                elementId: element.id,
                placement: getCanvasPlacement(element, mode),
              })
            }
            style={panelStyles.fill}
          />
        ))}
      </View>
    </>
  );
}
