import { colord } from 'colord';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DesignElement } from '../../../domain/designs/design';
import { canvasOverlayColors } from '../../../theme/editorColors';
import { radius, sizes } from '../../../theme/metrics';
import { SourceImage } from '../canvas/SourceImage';

/** Decorative: the picture, or a text symbol in the text's colour. */
export function ElementThumbnail({ element }: { element: DesignElement }): ReactElement {
  const isDarkText = element.kind === 'text' && colord(element.color).isDark();
  return (
    <View style={[styles.thumbnail, isDarkText && styles.light]}>
      {element.kind === 'text' ? (
        <Type size={22} strokeWidth={2.6} color={element.color} />
      ) : (
        <SourceImage file={element} resizeMode="contain" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 3,
    overflow: 'hidden',
    borderRadius: radius.iconBox,
    backgroundColor: canvasOverlayColors.darkThumbnail,
  },
  light: { backgroundColor: canvasOverlayColors.lightThumbnail },
});
