import type { LucideIcon } from 'lucide-react-native';
import File from 'lucide-react-native/icons/file';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { FileKind } from '../../contracts/commands';
import { useCachedImage } from '../../hooks/designs/useCachedImage';
import { useStillImageUri } from '../../hooks/designs/useStillImageUri';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';

interface DeviceFileThumbnailProps {
  deviceId: string;
  fileName: string;
}

const KIND_SYMBOLS: Record<FileKind, { icon: LucideIcon; tone: Tone }> = {
  gif: { icon: Film, tone: 'purple' },
  image: { icon: ImageIcon, tone: 'blue' },
  other: { icon: File, tone: 'neutral' },
};

/** Decorative: the file's first frame when the phone has a copy, otherwise an icon for its kind. */
export function DeviceFileThumbnail({
  deviceId,
  fileName,
}: DeviceFileThumbnailProps): ReactElement {
  const uri = useStillImageUri(useCachedImage(deviceId, fileName));
  const kind = useStore(
    useAppRuntime().deviceFiles.store,
    ({ devices }) => devices[deviceId]?.listing?.files.find(({ name }) => name === fileName)?.kind,
  );
  const { icon, tone } = KIND_SYMBOLS[kind ?? 'other'];
  const backgroundColor = useTheme().tones[tone].background;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }]}>
      {uri === null ? (
        <Icon icon={icon} tone={tone} />
      ) : (
        <Image testID="device-file-thumbnail" source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 40,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    overflow: 'hidden',
  },
});
