import moment from 'moment';
import type { ReactElement } from 'react';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { ClockDial } from '../faces/ClockDial';
import { FaceFrame } from '../faces/FaceFrame';
import { FaceText } from '../faces/FaceText';
import type { FaceProps, Plugin } from '../plugin';
import { type ClockSettings, timeFormatField } from '../sharedFields';

function AnalogClockFace({ settings: { format24 } }: FaceProps<ClockSettings>): ReactElement {
  const time = useCurrentTime(1000);
  return (
    <FaceFrame background="graphite">
      <ClockDial time={time} />
      <FaceText size={24}>{moment(time).format(format24 ? 'HH:mm' : 'h:mm A')}</FaceText>
    </FaceFrame>
  );
}

export const clockAnalogPlugin: Plugin<ClockSettings> = {
  id: 'clockAnalog',
  group: 'time',
  fields: { format24: timeFormatField },
  getSummary: ({ format24 }, { t }) => [
    t('clockAnalog.summary'),
    t(format24 ? 'timeFormat.24' : 'timeFormat.12'),
  ],
  Face: AnalogClockFace,
};
