import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/metrics';
import { BAR_TEXT_PROPS } from './barText';
import { useIsShortScreen } from './hooks/useIsShortScreen';

interface ToolButtonProps {
  icon: LucideIcon;
  title: string;
  /** The accessible name, when the title alone does not say what the tool does. */
  label?: string;
  isBusy?: boolean;
  /** Set for a tool that opens and closes a panel. */
  isExpanded?: boolean;
  onPress: () => void;
}

const ICON_SIZE = 22;
/** On a narrower screen, a quarter of the bar would cut the longest label. */
const EQUAL_WIDTH_THRESHOLD = 375;

export function ToolButton({
  icon,
  title,
  label = title,
  isBusy,
  isExpanded,
  onPress,
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const { width, fontScale } = useWindowDimensions();
  const hasEqualWidth = width / fontScale >= EQUAL_WIDTH_THRESHOLD;
  const tone = isExpanded ? 'blue' : 'default';

  return (
    <Touchable
      label={label}
      isBusy={isBusy}
      aria-expanded={isExpanded}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={[
        styles.button,
        hasEqualWidth && styles.equalWidth,
        !isShortScreen && styles.tall,
        isExpanded && styles.expanded,
      ]}
    >
      <View style={styles.icon}>
        {isBusy ? <Spinner /> : <Icon icon={icon} size={ICON_SIZE} tone={tone} />}
      </View>
      <AppText variant="smallStrong" tone={tone} {...BAR_TEXT_PROPS}>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  button: {
    flexGrow: 1,
    minWidth: sizes.row,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  equalWidth: { flexBasis: 0 },
  tall: { minHeight: 54, gap: spacing.xs },
  expanded: { backgroundColor: tones.blue.background },
  icon: { height: ICON_SIZE, justifyContent: 'center' },
}));
