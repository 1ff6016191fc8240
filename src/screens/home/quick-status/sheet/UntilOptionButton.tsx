import type { ReactElement } from 'react';

import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../../../theme/metrics';

interface UntilOptionButtonProps {
  label: string;
  /** The time of day at which a duration ends. */
  endTime?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function UntilOptionButton({
  label,
  endTime,
  isSelected,
  onPress,
}: UntilOptionButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={endTime}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <AppText variant="label" tone={isSelected ? 'blue' : 'default'} align="center">
        {label}
      </AppText>
      {endTime !== undefined && (
        <AppText variant="small" tone={isSelected ? 'blue' : 'secondary'} align="center">
          {endTime}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  // The basis puts the three durations on the first line.
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: tones.blue.foreground, backgroundColor: tones.blue.background },
}));
