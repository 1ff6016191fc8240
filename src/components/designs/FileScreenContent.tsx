import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, Text, View } from 'react-native';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import { useCachedImage } from '../../hooks/designs/useCachedImage';
import { useScreenImageRefresh } from '../../hooks/designs/useScreenImageRefresh';
import { useStillImageUri } from '../../hooks/designs/useStillImageUri';
import { useDependencies } from '../../hooks/useDependencies';
import { useIsMotionEnabled } from '../../hooks/useIsMotionEnabled';
import { hardwareColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { fonts } from '../../theme/typography';

interface FileScreenContentProps {
  deviceId: string;
  fileName: string;
}

const SYMBOL_SIZE = 64;

/** The displayed file in the display's 240×280 units, or its name when the phone has no copy. */
export function FileScreenContent({
  deviceId,
  fileName,
}: FileScreenContentProps): ReactElement | null {
  const { fileStore } = useDependencies();
  const image = useCachedImage(deviceId, fileName);
  const isFetching = useScreenImageRefresh(deviceId, fileName, image === null);
  const isMotionEnabled = useIsMotionEnabled();
  const stillUri = useStillImageUri(image);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const uri = image && isMotionEnabled ? fileStore.getUri(image.fileName) : stillUri;

  if (uri !== null && uri !== undecodableUri) {
    return (
      <Image
        testID="screen-image"
        source={{ uri }}
        fadeDuration={0}
        onError={() => setUndecodableUri(uri)}
        style={styles.screen}
      />
    );
  }
  if (image === undefined) {
    return null;
  }
  return (
    <View style={[styles.screen, styles.placeholder]}>
      {isFetching ? (
        <ActivityIndicator size="large" color={hardwareColors.onScreen} style={styles.symbol} />
      ) : (
        <ImageIcon size={SYMBOL_SIZE} strokeWidth={1.5} color={hardwareColors.onScreen} />
      )}
      <Text allowFontScaling={false} numberOfLines={2} style={styles.fileName}>
        {fileName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { width: SCREEN_WIDTH, height: SCREEN_HEIGHT },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.page,
    opacity: 0.7,
  },
  symbol: { height: SYMBOL_SIZE },
  fileName: {
    maxWidth: '100%',
    color: hardwareColors.onScreen,
    fontFamily: fonts.medium,
    fontSize: 19,
    lineHeight: 24,
    textAlign: 'center',
  },
});
