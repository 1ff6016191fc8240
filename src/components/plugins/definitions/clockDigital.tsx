import moment from 'moment';
import type { ReactElement } from 'react';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { faceColors } from '../../../theme/faceColors';
import { FaceFrame } from '../faces/FaceFrame';
import { FaceFigure, FaceText } from '../faces/FaceText';
import type { FaceProps, Plugin } from '../plugin';
import { type ClockSettings, timeFormatField } from '../sharedFields';

function DigitalClockFace({ settings: { format24 } }: FaceProps<ClockSettings>): ReactElement {
  const now = moment(useCurrentTime(60_000));
  return (
    <FaceFrame background="graphite">
      <FaceText size={26} weight="semiBold" color={faceColors.blue}>
        {now.format('dddd')}
      </FaceText>
      <FaceFigure maxSize={88}>{now.format(format24 ? 'HH:mm' : 'h:mm')}</FaceFigure>
      <FaceText>{now.format(format24 ? 'D MMMM' : 'A · D MMMM')}</FaceText>
    </FaceFrame>
  );
}

export const clockDigitalPlugin: Plugin<ClockSettings> = {
  id: 'clockDigital',
  group: 'time',
  fields: { format24: timeFormatField },
  getSummary: ({ format24 }, { t }) => [t(format24 ? 'timeFormat.24' : 'timeFormat.12')],
  Face: DigitalClockFace,
};
