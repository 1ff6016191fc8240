import moment from 'moment';
import type { ReactElement } from 'react';

import { SECOND_MS } from '../../../domain/duration';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { ClockDial } from '../content/ClockDial';
import { ContentFrame } from '../content/ContentFrame';
import { ContentText } from '../content/ContentText';
import type { PluginContentProps, Plugin } from '../plugin';
import { type ClockSettings, timeFormatField } from '../sharedFields';

function AnalogClockContent({
  settings: { format24 },
}: PluginContentProps<ClockSettings>): ReactElement {
  const time = useCurrentTime(SECOND_MS);
  return (
    <ContentFrame background="graphite">
      <ClockDial time={time} />
      <ContentText size={24}>{moment(time).format(format24 ? 'HH:mm' : 'h:mm A')}</ContentText>
    </ContentFrame>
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
  Content: AnalogClockContent,
};
