import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { hardwareColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const FRAME_SIZE = 200;

/** Four rounded corners of a 200×200 square, inset by half of the stroke width. */
const CORNER_MARKS_PATH =
  'M2 48V28A26 26 0 0 1 28 2H48 M152 2H172A26 26 0 0 1 198 28V48 ' +
  'M198 152V172A26 26 0 0 1 172 198H152 M48 198H28A26 26 0 0 1 2 172V152';

interface ViewfinderProps {
  /** The camera preview. */
  children: ReactNode;
  hasError: boolean;
}

export function Viewfinder({ children, hasError }: ViewfinderProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.viewfinder}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      <View style={styles.marks}>
        <Svg width={FRAME_SIZE} height={FRAME_SIZE}>
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={tones[hasError ? 'red' : 'blue'].foreground}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: FRAME_SIZE + 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: hardwareColors.bezelHighlight,
    backgroundColor: hardwareColors.screen,
  },
  marks: { pointerEvents: 'none' },
});
