import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import type { DesignElement } from '../../../domain/designs/design';
import { ADJUSTMENT_NAMES } from '../../../domain/editor/adjustments';
import type { EditorAction } from '../../../domain/editor/editorReducer';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { useElementName } from '../hooks/useElementName';

/** Gives a screen reader an action for everything that fingers do to an element. */
export function useElementAccessibility(
  session: EditorSession,
  element: DesignElement,
  layerCount: number,
): ViewProps {
  const { t } = useTranslation('editor');
  const name = useElementName(element);
  const elementId = element.id;
  const selectElement = (): void => session.dispatch({ type: 'select', elementId });

  const actions = [
    ...ADJUSTMENT_NAMES.map(adjustment => ({
      name: adjustment,
      edit: { type: 'adjust', elementId, adjustment } as const,
    })),
    { name: 'bringForward', edit: { type: 'reorder', elementId, offset: 1 } },
    { name: 'sendBackward', edit: { type: 'reorder', elementId, offset: -1 } },
    { name: 'delete', edit: { type: 'delete', elementId } },
  ] as const satisfies readonly { name: string; edit: EditorAction }[];

  return {
    accessible: true,
    role: 'button',
    'aria-label': name,
    'aria-valuetext': t('element.position', {
      x: Math.round(element.x),
      y: Math.round(element.y),
      percent: Math.round(element.scale * 100),
      rotation: Math.round(element.rotation),
      layerNumber: element.z + 1,
      layerCount,
    }),
    accessibilityActions: [
      { name: 'activate', label: t('actions.select') },
      ...actions.map(action => ({ name: action.name, label: t(`actions.${action.name}`) })),
    ],
    // Without this, a VoiceOver double tap touches the centre, where another element may be on top.
    onAccessibilityTap: selectElement,
    onAccessibilityAction({ nativeEvent }) {
      selectElement();
      const action = actions.find(candidate => candidate.name === nativeEvent.actionName);
      if (action) {
        session.dispatch(action.edit);
      }
    },
  };
}
