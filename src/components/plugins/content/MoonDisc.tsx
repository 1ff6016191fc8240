import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { LunarPhase } from '../../../domain/plugins/lunarPhase';
import { pluginColors } from '../../../theme/pluginColors';

const RADIUS = 76;

const CRATERS = [
  { cx: -26, cy: -32, r: 17 },
  { cx: 22, cy: -20, r: 11 },
  { cx: 50, cy: -26, r: 7 },
  { cx: -44, cy: 14, r: 10 },
  { cx: 36, cy: 26, r: 14 },
  { cx: -8, cy: 44, r: 8 },
];

const STARS = [
  { cx: -94, cy: -66, r: 2 },
  { cx: -70, cy: -80, r: 1.2 },
  { cx: 84, cy: -72, r: 1.6 },
  { cx: 100, cy: -28, r: 1.2 },
  { cx: -98, cy: 40, r: 1.3 },
  { cx: 90, cy: 62, r: 2 },
];

/** The right limb, closed by the terminator: half an ellipse that is a line at half moon. */
function getLitPath(illumination: number): string {
  const terminatorRadius = (RADIUS * Math.abs(2 * illumination - 1)).toFixed(2);
  const sweepFlag = illumination > 0.5 ? 1 : 0;
  const limb = `M 0 ${-RADIUS} A ${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}`;
  return `${limb} A ${terminatorRadius} ${RADIUS} 0 0 ${sweepFlag} 0 ${-RADIUS} Z`;
}

/** The Moon as the northern hemisphere sees it: lit from the right while it waxes. */
export function MoonDisc({ phase }: { phase: LunarPhase }): ReactElement {
  return (
    <Svg width={212} height={176} viewBox="-106 -88 212 176">
      {STARS.map(star => (
        <Circle key={star.cx} {...star} fill={pluginColors.secondaryText} />
      ))}
      <Circle r={RADIUS} fill={pluginColors.moonShadow} />
      <Path
        d={getLitPath(phase.illumination)}
        fill={pluginColors.moonLight}
        transform={`rotate(${phase.isWaxing ? 0 : 180})`}
      />
      {CRATERS.map(crater => (
        <Circle key={crater.cx} {...crater} fill={pluginColors.moonCrater} />
      ))}
    </Svg>
  );
}
