import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { getHandAngles } from '../../../domain/plugins/clockHands';
import { pluginColors } from '../../../theme/pluginColors';

interface SpokeProps {
  angle: number;
  /** Distances from the centre. A negative `start` is a hand's tail. */
  start: number;
  end: number;
  width: number;
  color?: string;
}

const DIAL_SIZE = 208;

function Spoke({ angle, start, end, width, color = pluginColors.text }: SpokeProps): ReactElement {
  return (
    <Line
      y1={-start}
      y2={-end}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      transform={`rotate(${angle})`}
    />
  );
}

/** One element for every render, so React skips the 60 marks on each tick. */
const DIAL_MARKS = (
  <G>
    {range(60).map(minute =>
      minute % 5 === 0 ? (
        <Spoke key={minute} angle={minute * 6} start={minute % 15 ? 86 : 80} end={96} width={5} />
      ) : (
        <Spoke
          key={minute}
          angle={minute * 6}
          start={93}
          end={97}
          width={2}
          color={pluginColors.faint}
        />
      ),
    )}
  </G>
);

export function ClockDial({ time }: { time: number }): ReactElement {
  const angles = getHandAngles(time);
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-100 -100 200 200">
      {DIAL_MARKS}
      <Spoke angle={angles.hour} start={0} end={48} width={11} />
      <Spoke angle={angles.minute} start={0} end={74} width={8} />
      <Spoke angle={angles.second} start={-18} end={86} width={3} color={pluginColors.amber} />
      <Circle r={7} fill={pluginColors.amber} />
    </Svg>
  );
}
