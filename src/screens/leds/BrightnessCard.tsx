import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { BrightnessSlider } from '../../components/device/BrightnessSlider';

export function BrightnessCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('leds');

  return (
    <Card>
      <BrightnessSlider deviceId={deviceId} controlKey="ledBrightness" label={t('brightness')} />
    </Card>
  );
}
