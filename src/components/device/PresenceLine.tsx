import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isOffline } from '../../domain/availability';
import { useAvailability } from '../../hooks/useAvailability';
import { usePresenceText, type PresenceTextStyle } from '../../hooks/usePresenceText';
import { MAX_FONT_SCALE, MAX_HEADER_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { StatusDot } from '../StatusDot';

interface PresenceLineProps {
  deviceId: string;
  textStyle: PresenceTextStyle;
}

export function PresenceLine({ deviceId, textStyle }: PresenceLineProps): ReactElement {
  const availability = useAvailability(deviceId);
  const text = usePresenceText(deviceId, textStyle);
  const unavailableStatus = isOffline(availability) ? 'offline' : 'warning';

  return (
    <View style={styles.line}>
      <StatusDot
        status={availability === 'online' ? 'online' : unavailableStatus}
        testID="presence-dot"
      />
      <AppText
        variant="caption"
        tone="secondary"
        maxFontSizeMultiplier={textStyle === 'header' ? MAX_HEADER_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
