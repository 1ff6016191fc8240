import { useNavigation } from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAvailableVersion } from '../../domain/firmware';
import { areLedsOff } from '../../domain/ledState';
import { useDesignCount } from '../../hooks/designs/useDesignCount';
import { usePluginSummary } from '../../hooks/plugins/usePluginSummary';
import { useTimerSummary } from '../../hooks/timer/useTimerSummary';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import { Tile } from './Tile';

// Each tile is its own component, so that a ticking timer re-renders one tile and not five.

interface FeatureTileProps {
  deviceId: string;
  onPress: () => void;
}

function EditorTile({ deviceId, onPress }: FeatureTileProps): ReactElement {
  const { t } = useTranslation('home');
  const count = useDesignCount(deviceId);
  const subtitle = count === null ? t('tiles.designs') : t('tiles.designCount', { count });
  return (
    <Tile
      icon={PenTool}
      tone="blue"
      title={t('tiles.editor')}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}

function LedsTile({ deviceId, onPress }: FeatureTileProps): ReactElement {
  const { t } = useTranslation('home');
  const brightness = useDeviceState(deviceId, state => Math.round(state.ledBrightness));
  const mode = useDeviceState(deviceId, ({ ledState }) =>
    areLedsOff(ledState) ? 'off' : ledState.mode,
  );
  const subtitle = t(`tiles.ledSummary.${mode ?? 'unknown'}`, { brightness });
  return (
    <Tile
      icon={Lightbulb}
      tone="purple"
      title={t('tiles.leds')}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}

function TimerTile({ deviceId, onPress }: FeatureTileProps): ReactElement {
  const { t } = useTranslation('home');
  const subtitle = useTimerSummary(deviceId);
  return (
    <Tile icon={Timer} tone="red" title={t('tiles.timer')} subtitle={subtitle} onPress={onPress} />
  );
}

function PluginsTile({ deviceId, onPress }: FeatureTileProps): ReactElement {
  const { t } = useTranslation('home');
  const subtitle = usePluginSummary(deviceId);
  return (
    <Tile
      icon={Puzzle}
      tone="amber"
      title={t('tiles.plugins')}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}

function DeviceTile({ deviceId, onPress }: FeatureTileProps): ReactElement {
  const { t } = useTranslation('home');
  const hasUpdate = useDeviceState(deviceId, state => getAvailableVersion(state) !== null);
  return (
    <Tile
      icon={Cpu}
      tone="green"
      title={t('tiles.device')}
      subtitle={useStorageUsage(deviceId)?.summary ?? t('tiles.deviceSummary')}
      badge={hasUpdate ? t('tiles.updateAvailable') : undefined}
      onPress={onPress}
    />
  );
}

const TILES = [
  { routeName: 'DesignLibrary', FeatureTile: EditorTile },
  { routeName: 'Leds', FeatureTile: LedsTile },
  { routeName: 'Timer', FeatureTile: TimerTile },
  { routeName: 'Plugins', FeatureTile: PluginsTile },
  { routeName: 'DeviceSettings', FeatureTile: DeviceTile },
] as const;

export function HomeTiles({ deviceId }: { deviceId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      {TILES.map(({ routeName, FeatureTile }) => (
        <FeatureTile
          key={routeName}
          deviceId={deviceId}
          onPress={() => navigation.navigate(routeName, { deviceId })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
