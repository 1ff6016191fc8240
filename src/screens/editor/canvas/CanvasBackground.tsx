import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Background } from '../../../domain/designs/design';
import { PRESET_COLORS } from '../../../domain/editor/presetColors';
import { SourceImage } from './SourceImage';

/** Fills its parent. The export draws an image background over black. */
export function CanvasBackground({ background }: { background: Background }): ReactElement {
  const backgroundColor = background.type === 'color' ? background.color : PRESET_COLORS.black;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      {background.type === 'image' && <SourceImage file={background} resizeMode="cover" />}
    </View>
  );
}
