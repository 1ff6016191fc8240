import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Focus from 'lucide-react-native/icons/focus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import type { Adjustment } from '../../../domain/editor/adjustments';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { panelStyles } from './panelStyles';

interface PlacementPanelProps {
  session: EditorSession;
  elementId: string;
}

/** Buttons for everything that dragging, pinching and rotating do. */
export function PlacementPanel({ session, elementId }: PlacementPanelProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);

  function renderButton(adjustment: Adjustment, icon: LucideIcon): ReactElement {
    return (
      <IconButton
        variant="secondary"
        icon={icon}
        label={t(`actions.${adjustment}`)}
        onPress={() => session.dispatch({ type: 'adjust', elementId, adjustment })}
        style={panelStyles.fill}
      />
    );
  }

  return (
    <>
      <View style={panelStyles.row}>
        {renderButton('moveLeft', ArrowLeft)}
        {renderButton('moveUp', ArrowUp)}
        {renderButton('moveDown', ArrowDown)}
        {renderButton('moveRight', ArrowRight)}
        {renderButton('center', Focus)}
      </View>
      <View style={panelStyles.row}>
        {renderButton('shrink', ZoomOut)}
        {renderButton('enlarge', ZoomIn)}
        {renderButton('rotateLeft', RotateCcw)}
        {renderButton('rotateRight', RotateCw)}
        <IconButton
          variant="tinted"
          icon={Check}
          label={t('common:done')}
          onPress={() => session.showPanel('default')}
          style={panelStyles.fill}
        />
      </View>
    </>
  );
}
