import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AvailabilityBanner } from '../../components/device/AvailabilityBanner';
import { DeviceHeader } from '../../components/device/DeviceHeader';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useFlushOnBlur } from '../../hooks/useFlushOnBlur';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { BrightnessCard } from './BrightnessCard';
import { ColorPanel } from './ColorPanel';
import { LedStatus } from './LedStatus';
import { PatternPanel } from './PatternPanel';
import { usePatternSearch } from './usePatternSearch';

const TABS = ['color', 'patterns'] as const;

/** On a shorter window, a pinned brightness card would leave too little room for the list. */
const MIN_PINNED_WINDOW_HEIGHT = 780;

export function LedsScreen({ route }: ScreenProps<'Leds'>): ReactElement {
  const { deviceId } = route.params;
  const { t } = useTranslation('leds');
  const isShowingPattern = useDeviceState(deviceId, state => state.ledState.mode === 'pattern');
  const [tab, setTab] = useState<(typeof TABS)[number]>(isShowingPattern ? 'patterns' : 'color');
  const search = usePatternSearch();
  const scrollRef = useRef<ScrollView>(null);
  const isTall = useWindowDimensions().height >= MIN_PINNED_WINDOW_HEIGHT;
  const isBrightnessPinned = !useIsLargeText() && isTall && tab === 'patterns';
  useFlushOnBlur(deviceId);

  function openPage(pageIndex: number): void {
    search.changePage(pageIndex);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<DeviceHeader deviceId={deviceId} title={t('title')} />}
      banner={<AvailabilityBanner deviceId={deviceId} />}
      footer={
        <View style={styles.footer}>
          {isBrightnessPinned && <BrightnessCard deviceId={deviceId} />}
          <LedStatus
            deviceId={deviceId}
            listedPatterns={tab === 'patterns' ? search.page.items : []}
          />
        </View>
      }
    >
      <SegmentedControl
        options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'color' ? (
        <ColorPanel deviceId={deviceId} />
      ) : (
        <PatternPanel deviceId={deviceId} search={search} onPageChange={openPage} />
      )}
      {!isBrightnessPinned && <BrightnessCard deviceId={deviceId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The status line has padding of its own.
  footer: { marginBottom: -spacing.xs },
});
