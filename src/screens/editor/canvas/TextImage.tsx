import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { ElementRaster } from '../../../stores/editor/textRasters';
import { MAX_ZOOM } from './canvasLayout';

/**
 * Centred in its parent. An <Image> is blank while it decodes, so the previous raster stays until
 * the new one has loaded; otherwise the text would flicker on every keystroke.
 */
export function TextImage({ raster }: { raster: ElementRaster }): ReactElement {
  const [loadedRaster, setLoadedRaster] = useState(raster);
  const mountedRasters = loadedRaster === raster ? [raster] : [loadedRaster, raster];

  return (
    <>
      {mountedRasters.map(mounted => {
        // iOS decodes at the layout size, so the image is laid out large and scaled back down.
        const enlargement = mounted.scale * MAX_ZOOM;
        const geometry = {
          width: mounted.width * enlargement,
          height: mounted.height * enlargement,
          transform: [{ scale: 1 / enlargement }],
        };
        return (
          <Image
            key={mounted.revision}
            source={{ uri: mounted.uri }}
            resizeMode="stretch"
            fadeDuration={0}
            accessibilityIgnoresInvertColors
            onLoadEnd={() => setLoadedRaster(mounted)}
            style={[styles.image, geometry, mounted !== loadedRaster && styles.loading]}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute' },
  loading: { opacity: 0 },
});
