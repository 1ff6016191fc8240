import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import type { EditorSession } from '../../stores/editor/editorSession';
import { spacing } from '../../theme/metrics';
import { EditorStage } from './canvas/EditorStage';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EditorToolbar } from './EditorToolbar';
import { ACTION_BAR_THICKNESS, ElementActionBar } from './ElementActionBar';
import { useIsKeyboardVisible } from './hooks/useIsKeyboardVisible';
import { useIsShortScreen } from './hooks/useIsShortScreen';
import { useLeaveGuard } from './hooks/useLeaveGuard';
import { useRasterFailureNotice } from './hooks/useRasterFailureNotice';
import { Inspector } from './panels/Inspector';

/**
 * The canvas takes the space that the controls leave. They keep their size whatever is selected, so
 * it does not move under a finger. The keyboard displaces everything but the canvas and the text.
 */
export function EditorWorkspace({ session }: { session: EditorSession }): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const hasSideBar = isShortScreen && !isKeyboardVisible;
  useLeaveGuard(session);
  useRasterFailureNotice(session);

  return (
    <Screen
      isScrollable={false}
      header={<EditorHeader session={session} />}
      contentStyle={isShortScreen && styles.tightGap}
    >
      <View style={[styles.canvasArea, hasSideBar && styles.canvasAreaWithSideBar]}>
        <EditorStage session={session} hasSelectionFrame={!isKeyboardVisible} />
        {!isKeyboardVisible && <ElementActionBar session={session} isVertical={hasSideBar} />}
      </View>
      <Inspector session={session} isKeyboardVisible={isKeyboardVisible} />
      <View
        style={[
          styles.controls,
          isShortScreen && styles.tightGap,
          isKeyboardVisible && styles.hidden,
        ]}
      >
        <EditorToolbar session={session} />
        <EditorFooter session={session} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tightGap: { gap: spacing.sm },
  canvasArea: { flex: 1, marginTop: -spacing.sm, marginHorizontal: -spacing.page },
  // The padding mirrors the bar, which keeps the canvas centred.
  canvasAreaWithSideBar: {
    flexDirection: 'row',
    paddingLeft: ACTION_BAR_THICKNESS + spacing.xs,
    paddingRight: spacing.xs,
  },
  controls: { gap: spacing.md },
  hidden: { display: 'none' },
});
