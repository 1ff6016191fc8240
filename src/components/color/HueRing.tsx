import { range } from 'es-toolkit/math';
import { Fragment, memo, type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { convertHsvToHex } from '../../domain/color';
import { getHuePoint } from './wheelGeometry';

interface HueRingProps {
  size: number;
  thickness: number;
}

const SEGMENT_DEGREES = 15;
/** Hides the anti-aliased seam between two segments. */
const OVERLAP_DEGREES = 1.5;

/** SVG has no conic gradient, so the ring consists of short arcs with linear gradients. */
export const HueRing = memo(function HueRingView({ size, thickness }: HueRingProps): ReactElement {
  const ringId = useId();
  const radius = (size - thickness) / 2;

  return (
    <Svg aria-hidden width={size} height={size}>
      {range(0, 360, SEGMENT_DEGREES).map(hue => {
        const start = getHuePoint(size, thickness, hue);
        const end = getHuePoint(size, thickness, hue + SEGMENT_DEGREES + OVERLAP_DEGREES);
        const gradientId = `${ringId}${hue}`;
        return (
          <Fragment key={hue}>
            <Defs>
              <LinearGradient
                id={gradientId}
                gradientUnits="userSpaceOnUse"
                x1={start.x}
                y1={start.y}
                x2={end.x}
                y2={end.y}
              >
                <Stop offset={0} stopColor={convertHsvToHex({ h: hue, s: 100, v: 100 })} />
                <Stop
                  offset={SEGMENT_DEGREES / (SEGMENT_DEGREES + OVERLAP_DEGREES)}
                  stopColor={convertHsvToHex({ h: (hue + SEGMENT_DEGREES) % 360, s: 100, v: 100 })}
                />
              </LinearGradient>
            </Defs>
            <Path
              d={`M${start.x} ${start.y} A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`}
              fill="none"
              stroke={`url(#${gradientId})`}
              strokeWidth={thickness}
            />
          </Fragment>
        );
      })}
    </Svg>
  );
});
