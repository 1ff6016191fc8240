import moment from 'moment';
import type { ReactElement } from 'react';

import { MINUTE_MS } from '../../../domain/duration';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { pluginColors } from '../../../theme/pluginColors';
import { ContentFrame } from '../content/ContentFrame';
import { ContentText } from '../content/ContentText';
import { ContentValue } from '../content/ContentValue';
import type { PluginContentProps, Plugin } from '../plugin';
import { type ClockSettings, timeFormatField } from '../sharedFields';

function DigitalClockContent({
  settings: { format24 },
}: PluginContentProps<ClockSettings>): ReactElement {
  const now = moment(useCurrentTime(MINUTE_MS));
  return (
    <ContentFrame background="graphite">
      <ContentText size={26} weight="semiBold" color={pluginColors.blue}>
        {now.format('dddd')}
      </ContentText>
      <ContentValue maxSize={88}>{now.format(format24 ? 'HH:mm' : 'h:mm')}</ContentValue>
      <ContentText>{now.format(format24 ? 'D MMMM' : 'A · D MMMM')}</ContentText>
    </ContentFrame>
  );
}

export const clockDigitalPlugin: Plugin<ClockSettings> = {
  id: 'clockDigital',
  group: 'time',
  fields: { format24: timeFormatField },
  getSummary: ({ format24 }, { t }) => [t(format24 ? 'timeFormat.24' : 'timeFormat.12')],
  Content: DigitalClockContent,
};
