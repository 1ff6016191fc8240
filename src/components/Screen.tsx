import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useRevealFocusedInput } from '../hooks/useRevealFocusedInput';
import { useScrollEdges } from '../hooks/useScrollEdges';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AnimatedHeight } from './AnimatedHeight';
import { PageBackground } from './PageBackground';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Shown under the header. Its height animates when the content appears or disappears. */
  banner?: ReactNode;
  /** Pinned above the home bar, or above the keyboard while that is open. */
  footer?: ReactNode;
  isScrollable?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  isRefreshing?: boolean;
  onRefresh?: () => void;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  banner,
  footer,
  isScrollable = true,
  scrollRef: providedScrollRef,
  isRefreshing = false,
  onRefresh,
  contentStyle,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = providedScrollRef ?? ownScrollRef;
  const { hasContentAbove, hasContentBelow, scrollViewProps } = useScrollEdges();
  useRevealFocusedInput(scrollRef);
  // With large text, a pinned banner would leave no room for the body.
  const isBannerScrolling = useIsLargeText() && isScrollable;

  const bottomPadding = { paddingBottom: insets.bottom + spacing.md };
  const bodyStyle = [styles.body, !footer && bottomPadding, contentStyle];
  const bannerSlot = banner !== undefined && (
    <View style={styles.banner}>
      <AnimatedHeight bottomGap={spacing.md}>{banner}</AnimatedHeight>
    </View>
  );
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <View style={styles.page}>
      <PageBackground />
      {/* Android is edge-to-edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View style={[styles.header, { marginTop: insets.top }]}>{header}</View>
        {!isBannerScrolling && bannerSlot}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            {...scrollViewProps}
            style={[
              styles.scroll,
              hasContentAbove && styles.topEdge,
              hasContentBelow && Boolean(footer) && styles.bottomEdge,
            ]}
            contentContainerStyle={styles.scrollContent}
          >
            {isBannerScrolling && bannerSlot}
            <View style={bodyStyle}>{children}</View>
          </ScrollView>
        ) : (
          <View style={[styles.fill, bodyStyle]}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.page, paddingTop: spacing.sm, paddingBottom: spacing.md },
  banner: { paddingHorizontal: spacing.page },
  // A line marks each edge at which content is clipped.
  scroll: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderTopColor: colors.transparent,
    borderBottomColor: colors.transparent,
  },
  topEdge: { borderTopColor: colors.divider },
  bottomEdge: { borderBottomColor: colors.divider },
  scrollContent: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.md,
  },
  footer: { gap: 10, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
}));
