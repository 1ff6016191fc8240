import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { useRevealFocusedInput } from '../hooks/useRevealFocusedInput';
import { createThemedStyles } from '../theme/createThemedStyles';
import { durationsMs, radius, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Backdrop } from './overlay/Backdrop';
import { Overlay } from './overlay/Overlay';

interface SheetProps {
  isOpen: boolean;
  /** A request to close. The sheet stays open until `isOpen` becomes false. */
  onClose: () => void;
  title?: string;
  children: ReactNode;
  /** Set to false when the content has drag gestures of its own. The handle still drags. */
  isContentDraggable?: boolean;
}

/** Keeps a strip of backdrop visible above the tallest sheet. */
const TOP_CLEARANCE = 24;
/** Only a vertical drag moves the sheet, so sliders and horizontal lists inside it keep theirs. */
const DRAG_THRESHOLDS: [number, number] = [-10, 10];

/** A bottom sheet as tall as its content. The content is mounted only while the sheet is open. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement | null {
  // Overlays are above the navigator, so a sheet would hide the screen that a notification opens.
  const isScreenFocused = useIsScreenFocused();
  return isOpen && isScreenFocused ? (
    <Overlay kind="sheet" onRequestClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  ) : null;
}

function SheetPanel({
  onClose,
  title,
  children,
  isContentDraggable = true,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<ScrollView>(null);
  useRevealFocusedInput(scrollRef);
  // Neither platform maps the `dialog` role, so nothing else says that a sheet has opened.
  useAnnouncement(title);

  function handleDraggedClosed(): void {
    onClose();
    // If the owner keeps the sheet open, for example to confirm a discard, it must come back.
    requestAnimationFrame(() => sheetRef.current?.snapToIndex(0));
  }

  return (
    <>
      <Backdrop label={t('close')} onPress={onClose} />
      <Animated.View
        exiting={SlideOutDown.duration(durationsMs.normal)}
        // A prop, because the browser loses `box-none` from the style of an animated view.
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          ref={sheetRef}
          // By default iOS reads the whole sheet as one adjustable element.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={isContentDraggable}
          activeOffsetY={DRAG_THRESHOLDS}
          failOffsetX={DRAG_THRESHOLDS}
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          topInset={insets.top + TOP_CLEARANCE}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={handleDraggedClosed}
        >
          <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View
              role="dialog"
              aria-label={title}
              style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            >
              {title ? (
                <AppText role="heading" variant="subtitle">
                  {title}
                </AppText>
              ) : null}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </>
  );
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: 14, paddingHorizontal: spacing.page },
}));
