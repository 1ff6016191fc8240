import { noop } from 'es-toolkit/function';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, type ImageResizeMode } from 'react-native';

import type { ImageElement } from '../../../domain/designs/design';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import { useIsMotionEnabled } from '../../../hooks/useIsMotionEnabled';

interface SourceImageProps {
  file: Pick<ImageElement, 'kind' | 'fileName'>;
  resizeMode: ImageResizeMode;
}

/** Returns null until the frame is ready, and while `fileName` is null. */
function useFirstFrameUri(fileName: string | null): string | null {
  const { renderer } = useAppRuntime().designs;
  const [frame, setFrame] = useState<{ fileName: string; uri: string } | null>(null);

  useEffect(() => {
    if (fileName !== null) {
      // A missing file is blank in the <Image> too. Apply reports it.
      renderer.renderFirstFrame(fileName).then(uri => setFrame({ fileName, uri }), noop);
    }
  }, [renderer, fileName]);

  return frame !== null && frame.fileName === fileName ? frame.uri : null;
}

/** Fills its parent. A GIF plays, or shows its first frame under Reduce Motion. */
export function SourceImage({ file, resizeMode }: SourceImageProps): ReactElement {
  const { fileStore } = useAppRuntime().dependencies;
  const isPaused = !useIsMotionEnabled() && file.kind === 'gif';
  const firstFrameUri = useFirstFrameUri(isPaused ? file.fileName : null);
  const uri = firstFrameUri ?? fileStore.getUri(file.fileName);

  return (
    <Image
      testID="editor-source-image"
      source={{ uri }}
      resizeMode={resizeMode}
      // Android would otherwise decode at the layout size, which a transform then enlarges.
      resizeMethod="scale"
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
