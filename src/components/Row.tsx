import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import type { Tone } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import { AppText, type TextTone } from './AppText';
import { Icon } from './Icon';
import { IconBox } from './IconBox';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  titleTone?: TextTone;
  titleVariant?: 'bodyStrong' | 'body' | 'heading';
  subtitle?: string;
  subtitleTone?: TextTone;
  /** Truncates the subtitle, except with large text. */
  subtitleLineCount?: number;
  value?: string;
  isValueMono?: boolean;
  icon?: LucideIcon;
  iconTone?: Tone;
  leading?: ReactNode;
  /** With large text, puts `leading` under the texts, which need its width. */
  isLeadingWide?: boolean;
  /** Decoration inside the pressable area. It replaces the chevron. */
  trailing?: ReactNode;
  /** A control beside the pressable area, which a screen reader reaches separately. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** The accessible name; by default the title, subtitle and value. */
  label?: string;
}

export function Row({
  title,
  titleTone,
  titleVariant = 'bodyStrong',
  subtitle,
  subtitleTone = 'secondary',
  subtitleLineCount,
  value,
  isValueMono = false,
  icon,
  iconTone,
  leading,
  isLeadingWide = false,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  label = [title, subtitle, value].filter(Boolean).join(', '),
  style,
  ...touchableProps
}: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isLeadingBelow = isLargeText && isLeadingWide;
  const mainStyle = [styles.main, isLargeText && styles.largeTextMain, style];
  const valueText = value !== undefined && (
    <AppText
      variant={isValueMono ? 'mono' : 'body'}
      tone="secondary"
      style={!isLargeText && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon ? <IconBox icon={icon} tone={iconTone} /> : !isLeadingBelow && leading}
      <View style={styles.texts}>
        <AppText variant={titleVariant} tone={titleTone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            tone={subtitleTone}
            numberOfLines={isLargeText ? undefined : subtitleLineCount}
          >
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && valueText}
        {isLeadingBelow && <View style={styles.below}>{leading}</View>}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} tone="secondary" />}
    </>
  );

  return (
    <View style={[styles.row, isLargeText && styles.largeTextRow]}>
      {onPress ? (
        <Touchable
          label={label}
          feedback="fade"
          onPress={onPress}
          {...touchableProps}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  // An action that would leave the texts less than this width moves under them.
  largeTextRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  largeTextMain: { flexBasis: 220 },
  texts: { flex: 1 },
  below: { alignItems: 'flex-start', marginTop: spacing.sm },
  value: { maxWidth: '52%', textAlign: 'right' },
  action: { maxWidth: '50%', paddingRight: 10, paddingVertical: 6 },
});
