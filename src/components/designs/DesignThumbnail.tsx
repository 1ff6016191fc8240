import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import type { Design } from '../../domain/designs/design';
import { useThumbnail } from '../../hooks/designs/useThumbnail';
import { getDesignThumbnail } from '../../services/designs/thumbnails';
import { hardwareColors } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';

interface DesignThumbnailProps {
  design: Design;
  /** Without a height, the thumbnail has the display's proportions. */
  style?: StyleProp<ViewStyle>;
}

/** Decorative. The design's background colour stands in until the first frame has been rendered. */
export function DesignThumbnail({ design, style }: DesignThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const thumbnail = useThumbnail(useMemo(() => getDesignThumbnail(design), [design]));
  const { background } = design;
  const designColor = background.type === 'color' ? background.color : hardwareColors.screen;
  const backgroundColor = thumbnail.status === 'failed' ? colors.fill : designColor;
  const hasHeight = StyleSheet.flatten(style)?.height !== undefined;

  return (
    <View
      aria-hidden
      style={[styles.frame, !hasHeight && styles.proportions, { backgroundColor }, style]}
    >
      {thumbnail.status === 'ready' && (
        <Image
          testID="design-thumbnail"
          source={{ uri: thumbnail.uri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {thumbnail.status === 'failed' && <Icon icon={ImageOff} size={24} tone="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  proportions: { aspectRatio: SCREEN_WIDTH / SCREEN_HEIGHT },
});
